import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { CheckboxRow } from '../../components/controls/CheckboxRow';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { sizes, spacing } from '../../constants/theme';
import { useUpdateItems } from '../../services/checklists.service';
import { EditableItemRow } from './EditableItemRow';

function ItemRow({ item }) {
  const updateItems = useUpdateItems();
  return (
    <CheckboxRow
      isChecked={item.done}
      onChange={(done) => updateItems.mutate({ itemIds: [item.id], changes: { done } })}
      style={styles.row}
    >
      <Text color={item.done ? 'textSecondary' : 'text'}>{item.text}</Text>
    </CheckboxRow>
  );
}

/** The items to tick or, after a tap on Edit, to rename, move and delete. */
export function ItemList({ items }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const Row = isEditing ? EditableItemRow : ItemRow;

  return (
    <>
      <SplitRow>
        <Text variant="subheading" role="heading" aria-level={2}>
          {t('checklists.items')}
        </Text>
        <Button
          variant="outlined"
          isCompact
          icon={isEditing ? 'checkmark' : 'create-outline'}
          label={t(isEditing ? 'checklists.finishEditing' : 'common.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      </SplitRow>
      <MenuGroup variant="outlined">
        {items.map((item, index) => (
          <Row
            key={item.id}
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        ))}
      </MenuGroup>
      {isEditing && <Text variant="secondary">{t('checklists.editHint')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
});
