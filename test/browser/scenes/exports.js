import { capturePrintJob } from '../support/printedPdf';
import { openSampleIncident } from './incidents';
import { openBareBike, openSampleBike } from './openers';

/** From Bike detail. `kind` is 'full', 'transfer' or 'timeline'. */
export const openExport = (app, kind) => app.tapRow(app.t(`bike.exports.${kind}.label`));

const openSampleExport = (kind) => async (app) => {
  await openSampleBike(app);
  await openExport(app, kind);
};

/** The scenes that end on the preview of each of the four PDFs. */
export const previewScenes = {
  'export-full': openSampleExport('full'),
  'export-transfer': openSampleExport('transfer'),
  'export-timeline': openSampleExport('timeline'),
  async 'export-report'(app) {
    await openSampleIncident(app);
    await app.tapButton(app.t('incidents.openReport'));
  },
};

export const exportScenes = {
  ...previewScenes,
  async 'export-empty'(app) {
    await openBareBike(app);
    await openExport(app, 'timeline');
  },
  async 'export-transfer-options'(app) {
    await previewScenes['export-transfer'](app);
    await app.tapRow(app.t('exports.options.title'));
  },
  async 'export-report-options'(app) {
    await previewScenes['export-report'](app);
    await app.tapRow(app.t('exports.options.title'));
  },
  async 'export-sale-offer'(app) {
    await previewScenes['export-transfer'](app);
    await capturePrintJob(app);
    await app.getButton(app.t('exports.sale.confirm')).waitFor();
  },
};
