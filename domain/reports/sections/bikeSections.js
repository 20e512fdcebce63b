import { formatBrandAndModel } from '../../bikes/bikeList';
import { formatBikeField } from '../../bikes/formatBikeField';
import { joinParts } from '../../text';
import { buildFactsSection } from './buildFactsSection';

const IDENTITY_FIELDS = [
  'brand',
  'model',
  'year',
  'colour',
  'frameSize',
  'wheelSize',
  'motor',
  'batterySerial',
  'batteryCapacityWh',
  'registrationNumber',
  'lock',
  'keyNumber',
  'keyCount',
  'marks',
];
const PURCHASE_FIELDS = ['purchaseDate', 'purchasePrice', 'seller', 'saleDate', 'salePrice'];

export const listBikeFacts = (bike, fields, { t, formatters }) =>
  fields
    .map((field) => ({
      // On a paper for a buyer, the editor's "Price" would read as the asking price.
      label: t(field === 'purchasePrice' ? 'reports.purchasePrice' : `bike.fields.${field}`),
      value: formatBikeField(bike, field, formatters),
    }))
    .filter((fact) => fact.value !== '');

export function buildCoverSection({ bike, coverPhoto, reportTitle, figures }, context) {
  const kindLabel = context.t(`common.bikeKinds.${bike.kind}`);
  return {
    type: 'cover',
    reportTitle,
    name: bike.name,
    subtitle: joinParts([formatBrandAndModel(bike), bike.year, kindLabel]),
    bikeKind: bike.kind,
    images: coverPhoto ? [{ attachment: coverPhoto, size: 'cover' }] : [],
    figures,
    frameNumber: listBikeFacts(bike, ['frameNumber'], context)[0],
  };
}

export const buildBikeDataSection = (bike, context) =>
  buildFactsSection(context.t('bike.dataHeading'), [
    { facts: [...listBikeFacts(bike, IDENTITY_FIELDS, context), ...(bike.customFields ?? [])] },
  ]);

export const buildPurchaseSection = (bike, context) =>
  buildFactsSection(context.t('bike.editor.purchaseHeading'), [
    { facts: listBikeFacts(bike, PURCHASE_FIELDS, context) },
  ]);
