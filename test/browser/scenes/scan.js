import {
  enableCloudScan,
  getReviewCheckbox,
  openNewDocument,
  scanText,
  startFromInvoice,
} from '../support/scanSteps';
import { openSampleBike } from './openers';

export const scanScenes = {
  async 'scan-review'(app) {
    await openSampleBike(app);
    await openNewDocument(app);
    await scanText(app);
    await getReviewCheckbox(app, app.t('scan.fields.amount')).click();
  },
  async 'scan-progress'(app) {
    await app.page.context().route('**/generated/tesseract/**', () => {});
    await openSampleBike(app);
    await openNewDocument(app);
    await app.tapButton(app.t('scan.scanText'));
  },
  async 'scan-cloud-confirmation'(app) {
    await app.open();
    await enableCloudScan(app);
    await app.addBike({ name: 'Stevens' });
    await openNewDocument(app);
    await app.tapButton(app.t('scan.cloudScan'));
  },
  async 'scan-new-bike'(app) {
    await app.open();
    await startFromInvoice(app);
    for (const checkbox of await app.page.getByRole('checkbox').all()) await checkbox.click();
    await app.tapButton(app.t('scan.review.apply'));
  },
};
