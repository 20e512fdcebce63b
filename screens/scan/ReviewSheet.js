import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { colors } from '../../constants/theme';
import { ReviewRow } from './ReviewRow';

const INITIAL_CHOICE = { isChecked: false, candidateIndex: 0 };

/** Lists the suggested values, all unchecked. `onApply` receives only the checked ones. */
export function ReviewSheet({ subtitle, items, currentValues, labels = {}, onApply, onDismiss }) {
  const { t } = useTranslation();
  const [choicesByField, setChoicesByField] = useState({});
  const getChoice = (field) => choicesByField[field] ?? INITIAL_CHOICE;
  const checkedValues = items
    .filter(({ field }) => getChoice(field).isChecked)
    .map(({ field, candidates }) => candidates[getChoice(field).candidateIndex].values);

  return (
    <Sheet title={t('scan.review.title')} subtitle={subtitle} onDismiss={onDismiss}>
      <View>
        {items.map(({ field, candidates }, index) => (
          <Fragment key={field}>
            {index > 0 && <Divider style={styles.divider} />}
            <ReviewRow
              field={field}
              label={labels[field] ?? t(`scan.fields.${field}`)}
              candidates={candidates}
              currentValues={currentValues}
              choice={getChoice(field)}
              onChange={(choice) => setChoicesByField({ ...choicesByField, [field]: choice })}
            />
          </Fragment>
        ))}
      </View>
      <Button
        label={t('scan.review.apply')}
        isDisabled={checkedValues.length === 0}
        onPress={() => onApply(Object.assign({}, ...checkedValues))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ divider: { height: 1, backgroundColor: colors.accentDivider } });
