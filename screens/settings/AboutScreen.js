import Constants from 'expo-constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { Card } from '../../components/display/Card';
import { SectionHeading } from '../../components/display/SectionHeading';
import { Text } from '../../components/display/Text';
import { BadgeDrawing } from '../../components/drawings/BadgeDrawing';
import { Screen } from '../../components/layout/Screen';

const PARAGRAPH_KEYS_BY_HEADING = {
  'settings.about.disclaimerHeading': ['common.disclaimer'],
  'settings.about.privacyHeading': [
    'settings.about.staysOnDevice',
    'settings.about.leavesDevice',
    'settings.about.deviceBackup',
  ],
  'settings.about.creditsHeading': [
    'settings.about.mapCredit',
    'settings.about.fontCredit',
    'settings.about.brandCredit',
  ],
};

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, version } = Constants.expoConfig;
  return (
    <Screen title={t('settings.about.title')}>
      <BadgeDrawing icon="bicycle-outline" />
      <Text variant="headline" style={styles.centered}>
        {name}
      </Text>
      <Text variant="secondary" style={styles.centered}>
        {t('settings.about.version', { version })}
      </Text>
      {Object.entries(PARAGRAPH_KEYS_BY_HEADING).map(([headingKey, paragraphKeys]) => (
        <Fragment key={headingKey}>
          <SectionHeading>{t(headingKey)}</SectionHeading>
          <Card variant="plain">
            {paragraphKeys.map((paragraphKey) => (
              <Text key={paragraphKey}>{t(paragraphKey)}</Text>
            ))}
          </Card>
        </Fragment>
      ))}
      <MenuGroup>
        <MenuRow
          icon="code-slash-outline"
          label={t('settings.about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
