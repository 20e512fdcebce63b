import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters } from '../domain/formatters';
import { getDefaultSettings, resolveLocale } from '../domain/locale';
import { settingsSchema } from '../domain/schemas/settings';
import { createI18n } from '../locales/createI18n';
import { readPreference } from '../storage/preferences';
import { usePlatform } from './PlatformContext';

export const SETTINGS_KEY = 'settings';

export const getPreferenceQueryKey = (key) => ['preference', key];

const SettingsContext = createContext(null);

function LoadedSettingsProvider({ settings, deviceLocales, children }) {
  const value = useMemo(() => {
    const localeInfo = resolveLocale(settings.language, deviceLocales);
    const formatters = createFormatters({ locale: localeInfo.locale, unit: settings.unit });
    return { settings, localeInfo, formatters };
  }, [settings, deviceLocales]);
  const { language } = value.localeInfo;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <SettingsContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SettingsContext>
  );
}

/** Loads the settings, and provides the translations and formatters that follow from them. */
export function SettingsProvider({ children }) {
  const { keyValueStore } = usePlatform();
  const deviceLocales = useLocales();
  const { data: storedSettings, isPending } = useQuery({
    queryKey: getPreferenceQueryKey(SETTINGS_KEY),
    queryFn: () => readPreference(keyValueStore, SETTINGS_KEY, settingsSchema),
  });
  const settings = useMemo(
    () => storedSettings ?? getDefaultSettings(deviceLocales[0]),
    [storedSettings, deviceLocales],
  );
  if (isPending) return null;

  return (
    <LoadedSettingsProvider settings={settings} deviceLocales={deviceLocales}>
      {children}
    </LoadedSettingsProvider>
  );
}

export const useSettings = () => useContext(SettingsContext).settings;

/** Returns `{ language, locale, deviceLocale, region }`. */
export const useLocale = () => useContext(SettingsContext).localeInfo;

export const useFormatters = () => useContext(SettingsContext).formatters;
