import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { SectionHeading } from '../../components/display/SectionHeading';
import { usePlatform } from '../../context/PlatformContext';
import { useSettings } from '../../context/SettingsContext';
import { useSaveSettings } from '../../services/settings.service';

export function CloudScanSection() {
  const { t } = useTranslation();
  const { cloudOcr } = usePlatform();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionHeading>{t('settings.privacyHeading')}</SectionHeading>
      <MenuGroup>
        <SwitchRow
          icon="cloud-outline"
          label={t('settings.cloudScan.label')}
          description={
            cloudOcr
              ? t('settings.cloudScan.description', { host: cloudOcr.host })
              : t('settings.cloudScan.noEndpoint')
          }
          value={Boolean(cloudOcr) && settings.cloudOcrEnabled}
          isDisabled={!cloudOcr}
          onChange={(cloudOcrEnabled) => saveSettings.mutate({ ...settings, cloudOcrEnabled })}
        />
      </MenuGroup>
    </>
  );
}
