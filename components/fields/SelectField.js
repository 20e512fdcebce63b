import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { joinParts } from '../../domain/text';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { OptionSheet } from '../overlays/OptionSheet';
import { FieldBox } from './FieldBox';

/** A field that opens an OptionSheet, for more options than chips can hold. */
export function SelectField({ control, name, label, icon, options }) {
  const { field } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === field.value)?.label;

  const chevron = (
    <View style={styles.chevron}>
      <Icon name="chevron-down" size={18} />
    </View>
  );
  return (
    <>
      <Touchable
        aria-label={joinParts([label, selectedLabel], ': ')}
        onPress={() => setIsSheetOpen(true)}
      >
        <FieldBox icon={icon} label={label} accessory={chevron}>
          <Text>{selectedLabel}</Text>
        </FieldBox>
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chevron: { paddingRight: spacing.md } });
