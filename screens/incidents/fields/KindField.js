import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { INCIDENT_KIND_ICONS } from '../../../constants/icons';
import { colors, radii, spacing } from '../../../constants/theme';
import { INCIDENT_KINDS } from '../../../domain/schemas/incident';

function KindOption({ kind, isSelected, onPress }) {
  const { t } = useTranslation();
  const label = t(`common.incidentKinds.${kind}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon name={INCIDENT_KIND_ICONS[kind]} size={32} />
      <View style={styles.texts}>
        <Text variant="subheading">{label}</Text>
        <Text variant="secondary">{t(`incidents.kindDescriptions.${kind}`)}</Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

export function KindField({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'kind' });
  return (
    <View role="radiogroup" aria-label={t('incidents.steps.kind.title')} style={styles.options}>
      {INCIDENT_KINDS.map((kind) => (
        <KindOption
          key={kind}
          kind={kind}
          isSelected={kind === field.value}
          onPress={() => field.onChange(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  option: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.navy },
  texts: { flex: 1, gap: spacing.xs },
});
