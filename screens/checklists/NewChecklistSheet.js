import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { Sheet } from '../../components/overlays/Sheet';
import { CHECKLIST_TEMPLATES } from '../../constants/checklistTemplates';
import { translateTemplate } from '../../domain/checklists/checklistItems';
import { CHECKLIST_KINDS } from '../../domain/schemas/checklist';
import { NameDialog } from './NameDialog';

/** Offers the templates. `createChecklist` is the mutation of useCreateChecklist. */
export function NewChecklistSheet({ bikeId, createChecklist, onCreated, onDismiss }) {
  const { t } = useTranslation();
  const [isAskingForName, setIsAskingForName] = useState(false);
  const callbacks = { onSuccess: onCreated };

  function createFromTemplate(kind) {
    onDismiss();
    createChecklist.mutate({ bikeId, ...translateTemplate(kind, t) }, callbacks);
  }

  const createCustomList = (title) =>
    createChecklist.mutateAsync({ bikeId, kind: 'custom', title, texts: [] }, callbacks);

  if (isAskingForName) {
    return (
      <NameDialog title={t('checklists.add')} saveName={createCustomList} onDismiss={onDismiss} />
    );
  }
  return (
    <Sheet title={t('checklists.add')} subtitle={t('checklists.addHint')} onDismiss={onDismiss}>
      <MenuGroup>
        {CHECKLIST_KINDS.map((kind) => (
          <MenuRow
            key={kind}
            icon={CHECKLIST_TEMPLATES[kind].icon}
            label={t(`checklists.templates.${kind}.title`)}
            description={t(`checklists.templates.${kind}.description`)}
            onPress={() =>
              kind === 'custom' ? setIsAskingForName(true) : createFromTemplate(kind)
            }
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
