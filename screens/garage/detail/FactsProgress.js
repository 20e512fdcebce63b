import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/display/Card';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { spacing } from '../../../constants/theme';
import { useDossierFacts } from '../../../services/dossierFacts.service';
import { getFactRoute } from '../getFactRoute';

function FactsSheet({ facts, onOpenFact, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('bike.progress.title')}
      subtitle={t('bike.progress.subtitle')}
      onDismiss={onDismiss}
    >
      <MenuGroup>
        {facts.map(({ key, isRecorded }) => (
          <MenuRow
            key={key}
            icon={isRecorded ? 'checkmark-circle' : 'ellipse-outline'}
            label={t(`bike.facts.${key}.label`)}
            value={t(isRecorded ? 'bike.progress.recorded' : 'bike.progress.add')}
            onPress={isRecorded ? undefined : () => onOpenFact(key)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}

/** Counts the facts on record and leads to the next missing one. */
export function FactsProgress({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useDossierFacts(bike);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Holds its height while loading, so that the menu below does not jump.
  if (!facts) {
    return (
      <Card variant="plain" isFlush>
        <View style={styles.row} />
      </Card>
    );
  }

  const recordedCount = facts.filter((fact) => fact.isRecorded).length;
  const nextFact = facts.find((fact) => !fact.isRecorded);

  function openFact(factKey) {
    setIsSheetOpen(false);
    navigation.navigate(...getFactRoute(factKey, bike.id));
  }

  return (
    <Card variant="plain" isFlush>
      <View style={styles.row}>
        <Touchable
          onPress={() => (nextFact ? openFact(nextFact.key) : setIsSheetOpen(true))}
          style={styles.summary}
        >
          <SplitRow>
            <Text variant="secondary" color="text" style={styles.nextStep}>
              {t(nextFact ? `bike.facts.${nextFact.key}.next` : 'bike.progress.complete')}
            </Text>
            <Text variant="secondary">
              {t('bike.progress.count', { recordedCount, total: facts.length })}
            </Text>
          </SplitRow>
          <ProgressBar progress={recordedCount / facts.length} label={t('bike.progress.title')} />
        </Touchable>
        <IconButton
          icon="list-outline"
          variant="accent"
          label={t('bike.progress.showAll')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <FactsSheet facts={facts} onOpenFact={openFact} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  nextStep: { flex: 1, minWidth: '70%' },
});
