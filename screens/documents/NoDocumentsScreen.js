import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/display/EmptyState';
import { Screen } from '../../components/layout/Screen';

/** Takes ScreenFrame's props. */
export function NoDocumentsScreen({ message, action, ...frameProps }) {
  const { t } = useTranslation();
  return (
    <Screen {...frameProps}>
      <EmptyState
        icon="documents-outline"
        title={t('documents.empty.title')}
        message={message ?? t('documents.empty.message')}
        action={action}
      />
    </Screen>
  );
}
