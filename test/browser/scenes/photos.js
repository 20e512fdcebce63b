import { openEmptySection, openSampleSection } from './openers';

/** Opens the sample photo of `subject` in the viewer. */
export async function openSamplePhoto(app, subject) {
  await openSampleSection(app, 'Photos');
  await app.tapButton(new RegExp(app.t(`common.photoSubjects.${subject}`)));
}

export const photoScenes = {
  'photos-empty': (app) => openEmptySection(app, 'Photos'),
  photos: (app) => openSampleSection(app, 'Photos'),
  async 'photos-subject-empty'(app) {
    await openSampleSection(app, 'Photos');
    await app.selectOption(app.t('common.photoSubjects.frameNumber'));
  },
  'photo-viewer': (app) => openSamplePhoto(app, 'battery'),
  async 'photo-details'(app) {
    await openSamplePhoto(app, 'lock');
    await app.tapButton(app.t('common.edit'));
  },
  async 'photo-delete'(app) {
    await openSamplePhoto(app, 'damage');
    await app.tapButton(app.t('photos.delete.label'));
  },
};
