import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { ProgressBar } from '../../components/display/ProgressBar';
import { CHECKLIST_TEMPLATES } from '../../constants/checklistTemplates';
import { radii, sizes, spacing, tones } from '../../constants/theme';

/** The checklist's icon beside `children`, above its bar. A tick replaces the icon when complete. */
export function ChecklistProgress({ kind, progress, children }) {
  const { t } = useTranslation();
  const isComplete = progress === 1;
  const { color, backgroundColor } = isComplete ? tones.success : tones.accent;
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.iconTile, { backgroundColor }]}>
          <Icon
            name={isComplete ? 'checkmark-done' : CHECKLIST_TEMPLATES[kind].icon}
            color={color}
          />
        </View>
        <View style={styles.texts}>{children}</View>
      </View>
      <ProgressBar progress={progress} label={t('checklists.progress')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  texts: { flex: 1, gap: 2 },
});
