// Builds the content of the four PDFs as plain data. A dossier is `{ bike }` plus that bike's
// records by type, and a context is `{ t, formatters, language, region, today }`.
import { buildFileName } from '../fileNames';
import { sortNewestFirst } from '../history/odometer';
import { listIncidentRows, listOwnerRows } from '../incidents/incidentRows';
import { sortPhotos } from '../photos/sortPhotos';
import { joinParts } from '../text';
import { getPaperSize } from './paperSize';
import {
  buildBikeDataSection,
  buildCoverSection,
  buildPurchaseSection,
  listBikeFacts,
} from './sections/bikeSections';
import { buildFactsSection } from './sections/buildFactsSection';
import { buildPhotoSection, buildProofOfPurchaseSection } from './sections/imageSections';
import {
  buildChecklistSection,
  buildIncidentListSection,
  buildNoteSection,
  buildParkingSection,
  buildTimelineSection,
} from './sections/recordSections';
import {
  buildDocumentSection,
  buildReminderSection,
  buildServiceSection,
} from './sections/tableSections';
import { selectTimelineRecords } from './selectTimelineRecords';
import { selectTransferRecords } from './selectTransferRecords';

// A longer name would wrap in every page's header.
const MAX_HEADER_NAME_LENGTH = 50;

const findCoverPhoto = (bike, photos) => photos.find((photo) => photo.id === bike.coverPhotoId);

function listServiceFigures(services, { t, formatters }) {
  if (services.length === 0) return [];
  const [latestService] = sortNewestFirst(services);
  return [
    { label: t('reports.serviceCount'), value: formatters.formatNumber(services.length) },
    { label: t('reports.latestService'), value: formatters.formatDate(latestService.date) },
  ];
}

const listStatusFigures = ({ status }, { t }) =>
  ['sold', 'stolen'].includes(status)
    ? [{ label: t('bike.fields.status'), value: t(`common.bikeStatuses.${status}`) }]
    : [];

function buildDossierCover({ bike, photos, services }, reportTitle, context) {
  const figures = [
    ...listStatusFigures(bike, context),
    ...listBikeFacts(bike, ['purchaseDate', 'odometerKm'], context),
    ...listServiceFigures(services, context),
  ];
  const coverPhoto = findCoverPhoto(bike, photos);
  return buildCoverSection({ bike, coverPhoto, reportTitle, figures }, context);
}

const listCoreSections = (records, title, context) => [
  buildDossierCover(records, title, context),
  buildBikeDataSection(records.bike, context),
  buildPurchaseSection(records.bike, context),
  buildServiceSection(records, context),
  buildDocumentSection(records, context),
];

const listFullSections = ({ dossier }, title, context) => [
  ...listCoreSections(dossier, title, context),
  buildReminderSection(dossier, context),
  buildNoteSection(context.t('bike.sections.Notes'), dossier.notes, context),
  buildChecklistSection(dossier, context),
  buildParkingSection(dossier, context),
  buildIncidentListSection(dossier, context),
  buildPhotoSection(sortPhotos(dossier.photos), context),
];

function listTransferSections({ dossier, options }, title, context) {
  const records = selectTransferRecords(dossier, options);
  return [
    ...listCoreSections(records, title, context),
    buildPhotoSection(sortPhotos(records.photos), context),
  ];
}

const listTimelineSections = ({ dossier, options }, title, context) => [
  buildDossierCover(dossier, title, context),
  buildTimelineSection(selectTimelineRecords(dossier, options), context),
];

function listIncidentSections({ dossier, incident, options, attachedDocuments }, title, context) {
  const { t, formatters } = context;
  // A report is passed on, so it omits the fields that can hold a key number or a combination.
  const bike = { ...dossier.bike, keyNumber: null, lock: null, customFields: null };
  const photos = sortPhotos(dossier.photos.filter((photo) => incident.photoIds.includes(photo.id)));
  const policies = dossier.notes.filter((note) => options.policy && note.kind === 'insurance');
  const kindLabel = t(`common.incidentKinds.${incident.kind}`);
  const figures = [
    { label: kindLabel, value: formatters.formatDate(incident.occurredAt) },
    ...listBikeFacts(bike, ['colour', 'purchasePrice'], context),
  ];
  const coverPhoto = findCoverPhoto(bike, photos);
  return [
    buildCoverSection({ bike, coverPhoto, reportTitle: title, figures }, context),
    buildFactsSection(kindLabel, [{ facts: listIncidentRows(incident, context) }]),
    buildFactsSection(t('reports.sections.owner'), [{ facts: listOwnerRows(incident, context) }]),
    buildBikeDataSection(bike, context),
    buildPurchaseSection(bike, context),
    buildNoteSection(t('exports.options.policy.label'), policies, context),
    buildPhotoSection(photos, context),
    buildProofOfPurchaseSection(attachedDocuments, context),
  ];
}

const SECTION_LISTERS_BY_KIND = {
  full: listFullSections,
  transfer: listTransferSections,
  timeline: listTimelineSections,
  report: listIncidentSections,
};

export const getReportTitle = ({ kind, incident }, t) =>
  t(`reports.titles.${incident?.kind ?? kind}`);

/** `request` is `{ kind, dossier, options }`, plus `incident` and `attachedDocuments` for a 'report'. */
export function buildReport(request, context) {
  const { t, formatters, language, region, today } = context;
  const { name } = request.dossier.bike;
  const title = getReportTitle(request, t);
  return {
    language,
    paperSize: getPaperSize(region),
    documentTitle: joinParts([title, name]),
    // The name comes last, since an overlong file name is cut at its end.
    fileName: buildFileName([title, today, name], 'pdf'),
    labels: {
      header: joinParts([
        title,
        name.length <= MAX_HEADER_NAME_LENGTH && name,
        formatters.formatDate(today),
      ]),
      disclaimer: t('common.disclaimer'),
      continued: t('reports.continued'),
      page: t('reports.page'),
      of: t('reports.of'),
    },
    sections: SECTION_LISTERS_BY_KIND[request.kind](request, title, context).filter(Boolean),
  };
}
