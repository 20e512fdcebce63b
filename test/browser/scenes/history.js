import { searchDocuments } from '../support/documentSteps';
import { addService, getOdometerTile } from '../support/historySteps';
import { openEmptySection, openSampleBike, openSampleSection } from './openers';

const openHistory = (app) => openSampleSection(app, 'ServiceHistory');

async function openHistoryOf(app, bikePattern) {
  await app.openSample();
  await app.getButton(bikePattern).click();
  await app.openSection('ServiceHistory');
}

async function openChainEntry(app) {
  await openHistory(app);
  await app.getButton(new RegExp(app.t('history.wear.chain'))).click();
}

async function openNewEntry(app) {
  await openHistory(app);
  await app.tapButton(app.t('history.add'));
}

async function openDocumentLinking(app) {
  await openNewEntry(app);
  await app.tapButton(app.t('history.document.link'));
}

async function openReadingDialog(app) {
  await openSampleBike(app);
  await getOdometerTile(app).click();
}

async function openReadings(app) {
  await openReadingDialog(app);
  await app.tapButton(app.t('history.readings.showAll'));
}

export const historyScenes = {
  'service-history-empty': (app) => openEmptySection(app, 'ServiceHistory'),
  'service-history': openHistory,
  async 'service-history-first'(app) {
    await openEmptySection(app, 'ServiceHistory');
    await addService(app, { cost: '79' });
  },
  async 'service-history-types'(app) {
    await openHistory(app);
    await app.selectOption(app.t('history.summary.groupings.type'));
  },
  'service-history-currencies': (app) => openHistoryOf(app, /Canyon Grizl/),
  'service-history-decade': (app) => openHistoryOf(app, /Koga WorldTraveller/),
  async 'service-history-no-match'(app) {
    await openHistoryOf(app, /Koga WorldTraveller/);
    await app.getByRole('searchbox', app.t('history.search')).fill('Dynamo');
  },
  'service-editor-empty': openNewEntry,
  'service-editor': openChainEntry,
  async 'service-editor-hints'(app) {
    await openNewEntry(app);
    await app.fillFields({
      [app.t('history.fields.odometerKm')]: '421',
      [app.t('history.fields.cost')]: '-12',
    });
  },
  'service-link-document': openDocumentLinking,
  async 'service-link-no-match'(app) {
    await openDocumentLinking(app);
    await searchDocuments(app, 'Tandem');
  },
  async 'service-editor-linked'(app) {
    await openDocumentLinking(app);
    await app.getButton(/48[.,]90/).click();
  },
  async 'service-delete'(app) {
    await openChainEntry(app);
    await app.tapButton(app.t('history.delete.label'));
  },
  'odometer-dialog': openReadingDialog,
  'odometer-readings': openReadings,
  async 'odometer-edit'(app) {
    await openReadings(app);
    await app.getButton(/^\d/).first().click();
  },
};
