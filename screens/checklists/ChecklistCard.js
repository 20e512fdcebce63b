import { useTranslation } from 'react-i18next';
import { Card } from '../../components/display/Card';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { summarizeItems } from '../../domain/checklists/checklistItems';
import { useChecklistItems } from '../../services/checklists.service';
import { ChecklistProgress } from './ChecklistProgress';

export function ChecklistCard({ checklist, onPress }) {
  const { t } = useTranslation();
  const items = useChecklistItems(checklist.id);
  if (!items) return null;

  const { doneCount, total, progress } = summarizeItems(items);
  const nextItem = items.find((item) => !item.done);
  const statusKey = total === 0 ? 'checklists.noItems' : 'checklists.complete';

  return (
    <Card onPress={onPress}>
      <ChecklistProgress kind={checklist.kind} progress={progress}>
        <SplitRow>
          <Text variant="bodyStrong" numberOfLines={2}>
            {checklist.title}
          </Text>
          {total > 0 && (
            <Pill
              label={t('checklists.count', { doneCount, total })}
              tone={nextItem ? 'accent' : 'success'}
            />
          )}
        </SplitRow>
        <Text variant="secondary">
          {nextItem ? t('checklists.next', { text: nextItem.text }) : t(statusKey)}
        </Text>
      </ChecklistProgress>
    </Card>
  );
}
