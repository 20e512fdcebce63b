import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { CurrencySheet } from '../../components/overlays/CurrencySheet';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useSettings } from '../../context/SettingsContext';
import { DISTANCE_UNITS, LANGUAGE_SETTINGS } from '../../domain/schemas/settings';
import { useSaveSettings } from '../../services/settings.service';

/** Language, default currency and odometer unit. */
export function RegionSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const [openSetting, setOpenSetting] = useState(null);

  const getRowProps = (setting) => ({
    label: t(`settings.${setting}.label`),
    onPress: () => setOpenSetting(setting),
  });
  const getSheetProps = (setting) => ({
    title: t(`settings.${setting}.label`),
    value: settings[setting],
    onChange: (value) => saveSettings.mutate({ ...settings, [setting]: value }),
    onDismiss: () => setOpenSetting(null),
  });
  const listOptions = (setting, values) =>
    values.map((value) => ({ value, label: t(`settings.${setting}.${value}`) }));

  return (
    <>
      <MenuGroup>
        <MenuRow
          {...getRowProps('language')}
          icon="language-outline"
          value={t(`settings.language.${settings.language}`)}
        />
        <MenuRow {...getRowProps('currency')} icon="cash-outline" value={settings.currency} />
        <MenuRow {...getRowProps('unit')} icon="speedometer-outline" value={settings.unit} />
      </MenuGroup>
      {openSetting === 'language' && (
        <OptionSheet
          {...getSheetProps('language')}
          options={listOptions('language', LANGUAGE_SETTINGS)}
        />
      )}
      {openSetting === 'currency' && <CurrencySheet {...getSheetProps('currency')} />}
      {openSetting === 'unit' && (
        <OptionSheet {...getSheetProps('unit')} options={listOptions('unit', DISTANCE_UNITS)} />
      )}
    </>
  );
}
