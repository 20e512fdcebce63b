import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/controls/Button';
import { Card } from '../../../components/display/Card';
import { Spinner } from '../../../components/display/Spinner';
import { Text } from '../../../components/display/Text';
import { SplitRow } from '../../../components/layout/SplitRow';
import { SOURCE_ICONS } from '../../../constants/icons';
import { colors, spacing } from '../../../constants/theme';

export function NoPagesCard({ control, pageEditor }) {
  const { t } = useTranslation();
  const { isSubmitted } = useFormState({ control });
  const buttons = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    icon,
    label: t(`photos.sources.${source}`),
    variant: 'outlined',
    isDisabled: pageEditor.isBusy,
    onPress: () => pageEditor.addFrom(source),
  }));

  return (
    <Card variant="navy" style={isSubmitted && styles.invalid}>
      <View style={styles.texts}>
        <SplitRow>
          <Text variant="bodyStrong">{t('documents.pages.emptyTitle')}</Text>
          {pageEditor.isBusy && <Spinner />}
        </SplitRow>
        <Text variant="secondary">{t('documents.pages.emptyMessage')}</Text>
      </View>
      <ButtonRow buttons={buttons} />
    </Card>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.danger },
  texts: { gap: spacing.xs },
});
