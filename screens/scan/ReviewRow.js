import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../../components/controls/CheckboxRow';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { isSameAsCurrent } from '../../domain/review/reviewItems';

function formatValue(field, values, { formatDate, formatMoney }) {
  if (field === 'date') return formatDate(values.date);
  if (field === 'amount') return formatMoney(values.amount, values.currency);
  return values[field];
}

function CandidateSummary({ field, label, candidate, currentValues }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasCurrentValue = currentValues[field] !== null && currentValues[field] !== undefined;

  return (
    <>
      <Text variant="caption">{label}</Text>
      <View style={styles.valueLine}>
        <Text variant="bodyStrong">{formatValue(field, candidate.values, formatters)}</Text>
        {candidate.isUnsure && <Pill label={t('scan.review.unsure')} />}
        {hasCurrentValue && (
          <Text variant="caption" color="accent">
            {isSameAsCurrent(candidate, currentValues)
              ? t('scan.review.sameAsSaved')
              : t('scan.review.replaces', { value: formatValue(field, currentValues, formatters) })}
          </Text>
        )}
      </View>
      {Boolean(candidate.line) && (
        <Text variant="caption" numberOfLines={2}>
          {t('scan.review.sourceLine', { line: candidate.line })}
        </Text>
      )}
    </>
  );
}

/** One field of the review sheet. `choice` is `{ isChecked, candidateIndex }`. */
export function ReviewRow({ field, label, candidates, currentValues, choice, onChange }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const alternativesLabel = t('scan.review.alternatives', { count: candidates.length - 1 });

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <CheckboxRow
          isChecked={choice.isChecked}
          onChange={(isChecked) => onChange({ ...choice, isChecked })}
          style={styles.checkbox}
        >
          <CandidateSummary
            field={field}
            label={label}
            candidate={candidates[choice.candidateIndex]}
            currentValues={currentValues}
          />
        </CheckboxRow>
        {candidates.length > 1 && (
          <Touchable
            aria-label={`${label}: ${alternativesLabel}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expander}
          >
            <Text variant="secondary">{alternativesLabel}</Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
          </Touchable>
        )}
      </View>
      {isExpanded && (
        <View style={styles.candidates}>
          <ChipGroup
            label={label}
            options={candidates.map(({ values }, index) => ({
              value: index,
              label: formatValue(field, values, formatters),
            }))}
            value={choice.candidateIndex}
            onChange={(candidateIndex) => onChange({ ...choice, candidateIndex })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  checkbox: { flex: 1, minWidth: '65%' },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  expander: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  candidates: { paddingBottom: spacing.sm },
});
