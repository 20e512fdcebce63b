import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/display/Card';
import { EmptyState } from '../../components/display/EmptyState';
import { Text } from '../../components/display/Text';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Screen } from '../../components/layout/Screen';
import { summarizeItems } from '../../domain/checklists/checklistItems';
import { useChecklist, useChecklistItems } from '../../services/checklists.service';
import { ChecklistMenu } from './ChecklistMenu';
import { ChecklistProgress } from './ChecklistProgress';
import { ItemList } from './ItemList';
import { NewItemField } from './NewItemField';

function ChecklistSummary({ checklist, items }) {
  const { t } = useTranslation();
  const { doneCount, total, progress } = summarizeItems(items);
  const count = total - doneCount;
  return (
    <Card variant="navy">
      <ChecklistProgress kind={checklist.kind} progress={progress}>
        <Text variant="headline">{t('checklists.count', { doneCount, total })}</Text>
        <Text variant="secondary">
          {count === 0 ? t('checklists.complete') : t('checklists.remaining', { count })}
        </Text>
      </ChecklistProgress>
    </Card>
  );
}

export function ChecklistScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { checklistId } = route.params;
  const checklist = useChecklist(checklistId);
  const items = useChecklistItems(checklistId);
  const isDeleted = checklist === null;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (!checklist || !items) return <LoadingScreen title={t('checklists.title')} />;
  return (
    <Screen title={checklist.title}>
      {items.length > 0 ? (
        <>
          <ChecklistSummary checklist={checklist} items={items} />
          <ItemList items={items} />
        </>
      ) : (
        <EmptyState
          icon="list-outline"
          title={t('checklists.noItems')}
          message={t('checklists.noItemsHint')}
        />
      )}
      <NewItemField checklistId={checklistId} />
      <ChecklistMenu checklist={checklist} items={items} />
    </Screen>
  );
}
