import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { Screen } from '../../components/layout/Screen';
import { BackupSection } from '../backup/BackupSection';
import { NotificationSection } from '../reminders/NotificationSection';
import { CloudScanSection } from './CloudScanSection';
import { RegionSection } from './RegionSection';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.Settings')}>
      <RegionSection />
      <NotificationSection />
      <BackupSection />
      <CloudScanSection />
      <MenuGroup>
        <MenuRow
          icon="information-circle-outline"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </MenuGroup>
    </Screen>
  );
}
