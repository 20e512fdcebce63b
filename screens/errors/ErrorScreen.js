import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import { Notice } from '../../components/display/Notice';
import { colors, sizes, spacing } from '../../constants/theme';
import { getErrorMessage } from '../../domain/errors';
import { isDamagedDataError, useArchiveDamagedStore } from '../../services/store.service';

function StartOverAction({ onArchived }) {
  const { t } = useTranslation();
  const archiveStore = useArchiveDamagedStore();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isConfirming) {
    return (
      <Button
        variant="danger"
        label={t('common.errorScreen.startOver')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      message={t('common.errorScreen.startOverHint')}
      action={{
        label: t('common.errorScreen.confirmStartOver'),
        onPress: () => archiveStore.mutate(undefined, { onSuccess: onArchived }),
      }}
    />
  );
}

export function ErrorScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const { messageKey, messageValues } = getErrorMessage(error);
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="warning-outline"
          title={t('common.errorScreen.title')}
          message={t(messageKey, messageValues)}
          action={{ label: t('common.errorScreen.retry'), onPress: resetErrorBoundary }}
        />
        {isDamagedDataError(error) && <StartOverAction onArchived={resetErrorBoundary} />}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: spacing.page,
  },
});
