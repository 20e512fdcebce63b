import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useChecklists, useCreateChecklist } from '../../services/checklists.service';
import { ChecklistCard } from './ChecklistCard';
import { NewChecklistSheet } from './NewChecklistSheet';

export function ChecklistsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const checklists = useChecklists(bikeId);
  const createChecklist = useCreateChecklist();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!checklists) return <LoadingScreen title={t('checklists.title')} />;

  const openChecklist = ({ id: checklistId }) => navigation.navigate('Checklist', { checklistId });
  const addAction = { label: t('checklists.add'), onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <ListScreen
        title={t('checklists.title')}
        items={checklists}
        renderItem={(checklist) => (
          <ChecklistCard checklist={checklist} onPress={() => openChecklist(checklist)} />
        )}
        empty={
          <EmptyState
            icon="checkbox-outline"
            title={t('checklists.empty.title')}
            message={t('checklists.empty.message')}
            action={addAction}
          />
        }
        footer={checklists.length > 0 && <Button {...addAction} />}
      />
      {isSheetOpen && (
        <NewChecklistSheet
          bikeId={bikeId}
          createChecklist={createChecklist}
          onCreated={openChecklist}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
