import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/controls/DeleteRow';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import {
  useDeleteChecklist,
  useRenameChecklist,
  useUntickItems,
} from '../../services/checklists.service';
import { NameDialog } from './NameDialog';

export function ChecklistMenu({ checklist, items }) {
  const { t } = useTranslation();
  const untickItems = useUntickItems();
  const renameChecklist = useRenameChecklist();
  const deleteChecklist = useDeleteChecklist();
  const [isRenaming, setIsRenaming] = useState(false);
  const doneItemIds = items.filter((item) => item.done).map((item) => item.id);

  return (
    <>
      <MenuGroup>
        {doneItemIds.length > 0 && (
          <MenuRow
            icon="refresh-outline"
            label={t('checklists.untickAll')}
            accessory={null}
            onPress={() => untickItems.mutate(doneItemIds)}
          />
        )}
        <MenuRow
          icon="text-outline"
          label={t('checklists.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <DeleteRow
          label={t('checklists.delete.label')}
          title={t('checklists.delete.title')}
          message={t('checklists.delete.message', { title: checklist.title })}
          onDelete={() => deleteChecklist.mutate(checklist.id)}
        />
      </MenuGroup>
      {isRenaming && (
        <NameDialog
          title={t('checklists.rename')}
          name={checklist.title}
          saveName={(title) => renameChecklist.mutateAsync({ checklistId: checklist.id, title })}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
