import { openEmptySection, openSampleSection } from './openers';

async function openKindSheet(app) {
  await openEmptySection(app, 'Notes');
  await app.tapButton(app.t('notes.add'));
}

async function openSampleNote(app) {
  await openSampleSection(app, 'Notes');
  await app.tapRow('Nordrad Versicherung');
}

export const noteScenes = {
  'notes-empty': (app) => openEmptySection(app, 'Notes'),
  notes: (app) => openSampleSection(app, 'Notes'),
  'note-kinds': openKindSheet,
  async 'note-editor-empty'(app) {
    await openKindSheet(app);
    await app.selectOption(new RegExp(`^${app.t('notes.kinds.assistance')}`));
  },
  'note-editor': openSampleNote,
  async 'note-delete'(app) {
    await openSampleNote(app);
    await app.tapButton(app.t('notes.delete.label'));
  },
};
