import devConfig from '../../../dev/app.config';
import { drawReceiptImage } from '../../support/paperImages';
import { chooseFiles } from './documentSteps';

const { cloudScanEndpoint } = devConfig.extra;

export const CLOUD_HOST = new URL(cloudScanEndpoint).host;

export const getReviewCheckbox = (app, label) =>
  app.getByRole('checkbox', new RegExp(`^${label} `));

export const waitForReview = (app) =>
  app.getByRole('dialog', app.t('scan.review.title')).waitFor({ timeout: 90_000 });

/** From Bike detail to a new document that holds `file`, by default a drawn receipt. */
export async function openNewDocument(app, file) {
  await app.openSection('Documents');
  await app.tapButton(app.t('documents.add'));
  await chooseFiles(app, file ?? (await drawReceiptImage()));
}

export async function scanText(app) {
  await app.tapButton(app.t('scan.scanText'));
  await waitForReview(app);
}

/** From the Garage to the review sheet of a new bike's invoice. */
export async function startFromInvoice(app) {
  await app.tapButton(app.t('garage.addBike'));
  await app.tapRow(app.t('bike.invoice.label'));
  await chooseFiles(app, await drawReceiptImage());
  await waitForReview(app);
}

/** From a tab, ending in the Garage. */
export async function enableCloudScan(app) {
  await app.openTab('Settings');
  const label = app.t('settings.cloudScan.label');
  await app.getByRole('switch', label).click();
  await app.page.getByRole('switch', { name: label, checked: true }).waitFor();
  await app.openTab('Garage');
}

/** Stands in for the cloud endpoint. Returns the list that collects the request bodies. */
export async function mockCloudEndpoint(app, respond) {
  const requestBodies = [];
  app.allowedProblems.push(new RegExp(CLOUD_HOST), /Failed to load resource/);
  await app.page.route(cloudScanEndpoint, (route) => {
    requestBodies.push(route.request().postDataJSON());
    return respond(route);
  });
  return requestBodies;
}
