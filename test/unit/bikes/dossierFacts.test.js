import { listDossierFacts } from '../../../domain/bikes/dossierFacts';
import { buildBike } from '../../support/buildBike';

const INVOICE = { id: 'document-1', category: 'invoice', date: null, amount: null };

function listRecordedKeys(dossier) {
  return listDossierFacts({
    bike: buildBike(),
    photos: [],
    documents: [],
    services: [],
    ...dossier,
  })
    .filter((fact) => fact.isRecorded)
    .map((fact) => fact.key);
}

test('an invoice counts as proof of purchase', () => {
  expect(listRecordedKeys({ documents: [INVOICE] })).toEqual(['proofOfPurchase']);
});

test('the invoice of a service entry is no proof of purchase', () => {
  expect(
    listRecordedKeys({ documents: [INVOICE], services: [{ documentId: INVOICE.id }] }),
  ).toEqual([]);
});

test.each([
  ['date', { purchaseDate: '2026-01-01' }, { date: '2026-01-01' }],
  ['amount', { purchasePrice: 3299 }, { amount: 3299 }],
])("a service entry's invoice with the purchase's %s is proof", (_field, bikeFields, fields) => {
  expect(
    listRecordedKeys({
      bike: buildBike(bikeFields),
      documents: [{ ...INVOICE, ...fields }],
      services: [{ documentId: INVOICE.id }],
    }),
  ).toEqual(['proofOfPurchase']);
});

test('a photo counts for the subject that it is marked with', () => {
  expect(listRecordedKeys({ photos: [{ subject: 'frameNumber' }, { subject: null }] })).toEqual([
    'frameNumberPhoto',
  ]);
});

test('a price of zero is a recorded price', () => {
  expect(
    listRecordedKeys({ bike: buildBike({ purchaseDate: '2026-01-01', purchasePrice: 0 }) }),
  ).toEqual(['purchase']);
});
