import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { MAX_TITLE_SCALE } from '../../../components/layout/ScreenTitle';
import { SplitRow } from '../../../components/layout/SplitRow';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { ASSISTANT_STEPS } from '../../../domain/incidents/incidentForm';

function StepHeading({ step, bikeName }) {
  const { t } = useTranslation();
  const stepNumber = ASSISTANT_STEPS.indexOf(step) + 1;
  const stepCount = ASSISTANT_STEPS.length;
  const progressLabel = t('incidents.assistant.progress', { stepNumber, stepCount });
  return (
    <View style={styles.heading}>
      <ProgressBar progress={stepNumber / stepCount} label={progressLabel} />
      <SplitRow>
        <Text variant="caption">{progressLabel}</Text>
        <Text variant="caption">{bikeName}</Text>
      </SplitRow>
      <Text variant="headline" role="heading" aria-level={2} style={styles.title}>
        {t(`incidents.steps.${step}.title`)}
      </Text>
      <Text variant="secondary">{t(`incidents.steps.${step}.subtitle`)}</Text>
    </View>
  );
}

/** One step on a round-topped sheet. The disclaimer ends it, and its short form stays in view. */
export function AssistantLayout({ step, bikeName, actions, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <ScreenHeader title={t('bike.exports.assistant.label')} actions={actions} />
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.shortDisclaimer}
        >
          {t('incidents.assistant.disclaimer')}
        </Text>
      </View>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          <StepHeading step={step} bikeName={bikeName} />
          {children}
          <Text variant="caption" style={styles.disclaimer}>
            {t('common.disclaimer')}
          </Text>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.navy },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  shortDisclaimer: { marginTop: -spacing.sm, paddingHorizontal: spacing.page, textAlign: 'center' },
  sheet: {
    flex: 1,
    marginTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  heading: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
  disclaimer: { marginTop: 'auto', paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: colors.page,
  },
});
