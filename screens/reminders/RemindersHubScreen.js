import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function RemindersHubScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.RemindersHub')} />;
}
