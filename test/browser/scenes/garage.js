import { openBareBike, openSampleBike } from './openers';

async function openNewBikeEditor(app) {
  await app.open();
  await app.tapButton(app.t('garage.addBike'));
}

async function openSampleBikeEditor(app) {
  await openSampleBike(app);
  await app.tapButton(app.t('bike.editor.editTitle'));
}

export const garageScenes = {
  'garage-empty': (app) => app.open(),
  garage: (app) => app.openSample(),
  'bike-detail-empty': openBareBike,
  'bike-detail': openSampleBike,
  async 'bike-detail-data'(app) {
    await openSampleBike(app);
    await app
      .getText(app.t('bike.fields.batterySerial'))
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  },
  async 'bike-facts'(app) {
    await openSampleBike(app);
    await app.tapButton(app.t('bike.progress.showAll'));
  },
  async 'bike-exports'(app) {
    await openSampleBike(app);
    await app.tapButton(app.t('bike.exports.title'));
  },
  'bike-editor-empty': openNewBikeEditor,
  'bike-editor': openSampleBikeEditor,
  async 'bike-editor-hints'(app) {
    await openNewBikeEditor(app);
    await app.fillFields({
      [app.t('bike.fields.frameNumber')]: 'A1',
      [app.t('bike.fields.brand')]: 'Rie',
    });
    await app.tapSave();
  },
  async 'bike-editor-further'(app) {
    await openSampleBikeEditor(app);
    await app.tapRow(app.t('bike.editor.furtherHeading'));
    await app.getButton(app.t('bike.delete.label')).scrollIntoViewIfNeeded();
  },
  async 'bike-editor-calendar'(app) {
    await openSampleBikeEditor(app);
    await app.tapButton(app.t('forms.pickDate', { label: app.t('bike.fields.purchaseDate') }));
  },
  async 'bike-delete'(app) {
    await openSampleBikeEditor(app);
    await app.tapButton(app.t('bike.delete.label'));
  },
};
