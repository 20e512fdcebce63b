import { buildPdf } from '../../support/buildPdf';
import {
  addPages,
  applyScannedFrameNumber,
  chooseFiles,
  searchDocuments,
  toPdfFile,
} from '../support/documentSteps';
import { openEmptySection, openSampleSection, openSampleTab } from './openers';

const openSampleHub = (app) => openSampleTab(app, 'DocumentsHub');

async function searchSampleHub(app, query) {
  await openSampleHub(app);
  await searchDocuments(app, query);
}

async function openSampleDocument(app, rowPattern) {
  await openSampleHub(app);
  await app.getButton(rowPattern).click();
}

const openReceipt = (app) => openSampleDocument(app, /48[.,]90/);
const openPolicy = (app) => openSampleDocument(app, /Nordrad/);

async function openNewDocument(app) {
  await openEmptySection(app, 'Documents');
  await app.tapButton(app.t('documents.add'));
}

async function viewNewPdf(app, pdf) {
  await openNewDocument(app);
  await chooseFiles(app, toPdfFile('2026-0412.pdf', pdf));
  await app.tapButton(app.t('documents.pages.open'));
}

export const documentScenes = {
  async 'documents-hub-empty'(app) {
    await app.open();
    await app.openTab('DocumentsHub');
  },
  'documents-hub': openSampleHub,
  'documents-hub-search': (app) => searchSampleHub(app, app.t('common.serviceTypes.chain')),
  'documents-hub-no-match': (app) => searchSampleHub(app, 'Tandem'),
  async 'documents-hub-choose-bike'(app) {
    await openSampleHub(app);
    await app.tapButton(app.t('documents.add'));
  },
  'documents-empty': (app) => openEmptySection(app, 'Documents'),
  documents: (app) => openSampleSection(app, 'Documents'),
  'document-editor-empty': openNewDocument,
  'document-editor': openReceipt,
  'document-editor-pages': openPolicy,
  async 'document-editor-same-file'(app) {
    const file = toPdfFile('2026-0412.pdf', buildPdf([{ lines: ['2026-0412'] }]));
    await openNewDocument(app);
    await chooseFiles(app, file);
    await addPages(app, file);
    await app.getByRole('alert').waitFor();
  },
  async 'document-editor-frame-number'(app) {
    await openNewDocument(app);
    await applyScannedFrameNumber(app, 'GZ61204733');
  },
  async 'document-editor-links'(app) {
    await openReceipt(app);
    await app.getButton(app.t('documents.delete.label')).scrollIntoViewIfNeeded();
  },
  async 'document-editor-move'(app) {
    await openReceipt(app);
    await app.tapRow(`${app.t('common.bike')}:`);
    await app.selectOption(/^Gravel/);
    await app.getButton(app.t('documents.delete.label')).scrollIntoViewIfNeeded();
  },
  async 'document-delete'(app) {
    await openReceipt(app);
    await app.tapButton(app.t('documents.delete.label'));
  },
  async 'document-share'(app) {
    await openPolicy(app);
    await app.tapButton(app.t('common.share'));
  },
  async 'document-viewer'(app) {
    await openPolicy(app);
    await app.tapButton(app.t('documents.pages.open'));
  },
  async 'document-viewer-pdf'(app) {
    await searchSampleHub(app, 'Display');
    await app.tapButton(/Display/);
    await app.tapButton(app.t('documents.pages.open'));
  },
  'document-viewer-locked': (app) => viewNewPdf(app, buildPdf([{}], { isLocked: true })),
  async 'document-viewer-go-to-page'(app) {
    await viewNewPdf(app, buildPdf(Array(12).fill({})));
    await app.tapButton(app.t('documents.viewer.goToPage'));
  },
};
