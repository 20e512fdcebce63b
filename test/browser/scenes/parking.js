import { openEmptySection, openSampleSection } from './openers';

const waitForMap = (app) =>
  app.page.getByTitle(app.t('parking.map.label')).contentFrame().locator('svg').waitFor();

async function openSampleSpot(app) {
  await openSampleSection(app, 'Parking');
  await waitForMap(app);
}

async function saveSpotAt(app, latitude, longitude) {
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude, longitude, accuracy: 12 });
  await openEmptySection(app, 'Parking');
  await app.tapButton(app.t('parking.saveLocation'));
  await waitForMap(app);
}

export const parkingScenes = {
  'parking-empty': (app) => openEmptySection(app, 'Parking'),
  parking: openSampleSpot,
  'parking-coast': (app) => saveSpotAt(app, 55.6727, 12.5646),
  'parking-remote': (app) => saveSpotAt(app, -25.3444, 131.0369),
  'parking-antimeridian': (app) => saveSpotAt(app, -16.8, -179.99),
  async 'parking-denied'(app) {
    await app.page.context().grantPermissions([]);
    await openSampleSpot(app);
    await app.tapButton(app.t('parking.saveLocation'));
    await app.getButton(app.t('common.openSettings')).waitFor();
  },
  async 'parking-note-dialog'(app) {
    await openSampleSpot(app);
    await app.tapRow(app.t('parking.editNote'));
  },
  async 'parking-note-only'(app) {
    await openEmptySection(app, 'Parking');
    await app.tapButton(app.t('parking.enterSpot'));
    await app.fillFields({ [app.t('parking.note.label')]: app.t('parking.note.placeholder') });
    await app.tapSave();
  },
};
