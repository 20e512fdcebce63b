import { capturePrintJob } from '../support/printedPdf';
import { openOnlyIncident } from './incidents';
import { openBareBike, openSampleBike } from './openers';

/** From Bike detail to a preview. The `kind` 'report' opens that of the bike's only incident. */
export async function openExport(app, kind) {
  if (kind !== 'report') {
    await app.tapRow(app.t(`bike.exports.${kind}.label`));
    return;
  }
  await openOnlyIncident(app);
  await app.tapButton(app.t('incidents.openReport'));
}

const openSampleExport = (kind) => async (app) => {
  await openSampleBike(app);
  await openExport(app, kind);
};

/** The scenes that end on the preview of each of the four PDFs. */
export const previewScenes = {
  'export-full': openSampleExport('full'),
  'export-transfer': openSampleExport('transfer'),
  'export-timeline': openSampleExport('timeline'),
  'export-report': openSampleExport('report'),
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
  async 'export-timeline-options'(app) {
    await previewScenes['export-timeline'](app);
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
