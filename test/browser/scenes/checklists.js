import { openEmptySection, openSampleSection } from './openers';

async function openTemplateSheet(app) {
  await openEmptySection(app, 'Checklists');
  await app.tapButton(app.t('checklists.add'));
}

/** Starts a checklist of `kind` on a new bike. */
export async function startChecklist(app, kind) {
  await openTemplateSheet(app);
  await app.tapRow(app.t(`checklists.templates.${kind}.title`));
}

export async function createCustomChecklist(app, name) {
  await startChecklist(app, 'custom');
  await app.fillFields({ [app.t('checklists.name')]: name });
  await app.tapSave();
  await app.getByRole('heading', name).waitFor();
}

async function openSampleChecklist(app) {
  await openSampleSection(app, 'Checklists');
  await app.tapRow(app.t('checklists.templates.accessories.title'));
}

export const checklistScenes = {
  'checklists-empty': (app) => openEmptySection(app, 'Checklists'),
  checklists: (app) => openSampleSection(app, 'Checklists'),
  'checklist-templates': openTemplateSheet,
  'checklist-name': (app) => startChecklist(app, 'custom'),
  'checklist-empty': (app) => createCustomChecklist(app, 'Bikepacking'),
  checklist: openSampleChecklist,
  async 'checklist-editing'(app) {
    await openSampleChecklist(app);
    await app.tapButton(app.t('common.edit'));
  },
};
