import { buildReport } from '../../../domain/reports/buildReport';
import { renderPreviewHtml, renderPrintHtml } from '../../../domain/reports/html/renderReport';
import { listImages } from '../../../domain/reports/reportImages';
import {
  getDefaultOptions,
  listReportOptions,
  listSelectedDocuments,
} from '../../../domain/reports/reportOptions';
import { selectTransferRecords } from '../../../domain/reports/selectTransferRecords';
import { createLocalization } from '../../support/createLocalization';
import { buildGarage, listMarkers, MARKED_GARAGE } from '../../support/reportGarages';

const CONTEXT = {
  ...createLocalization(),
  language: 'en',
  region: 'GB',
  today: '2027-01-08',
};

const toDossier = (garage) => ({ ...garage, bike: garage.bikes[0] });

function buildTestReport(kind, garage, { options, context } = {}) {
  const dossier = toDossier(garage);
  const request = {
    kind,
    dossier,
    incident: kind === 'report' ? garage.incidents[0] : undefined,
    options: { ...getDefaultOptions(listReportOptions(kind, dossier, CONTEXT)), ...options },
    attachedDocuments: [],
  };
  return buildReport(request, { ...CONTEXT, ...context });
}

const renderHtml = (...reportArguments) =>
  renderPreviewHtml({
    report: buildTestReport(...reportArguments),
    imageUrls: {},
    fontHtml: '',
    scriptHtml: '',
  });

describe('Transfer Dossier', () => {
  test('shows no private value by default', () => {
    expect(listMarkers(renderHtml('transfer', MARKED_GARAGE))).toEqual([]);
  });

  test.each([
    ['seller', ['seller', 'vendor']],
    ['keyNumber', ['keyNumber', 'lock', 'lockPhoto']],
    ['privateNotes', ['customLabel', 'customValue', 'documentNotes', 'serviceNotes']],
  ])('option %s adds only its own values', (option, expectedMarkers) => {
    const html = renderHtml('transfer', MARKED_GARAGE, { options: { [option]: true } });

    expect(listMarkers(html)).toEqual(expectedMarkers);
  });

  test('without the price, the invoice amount is hidden too', () => {
    expect(renderHtml('transfer', MARKED_GARAGE, { options: { price: false } })).not.toContain(
      '3,299',
    );
  });

  test('a field that is not on the list is dropped', () => {
    const dossier = { ...MARKED_GARAGE, bike: { ...MARKED_GARAGE.bikes[0], alarmCode: '4711' } };
    const allOptions = { price: true, seller: true, keyNumber: true, privateNotes: true };

    expect(selectTransferRecords(dossier, allOptions).bike.alarmCode).toBeNull();
  });

  test.each([
    ['the seller', 'Invoice RADHAUS MULLER'],
    ['a police reference', 'Letter on case ST/0815'],
    ['a policy number', 'Premium for P-99173'],
  ])('a document title that quotes %s is dropped', (_description, title) => {
    const garage = buildGarage({
      bike: { seller: 'Radhaus Müller' },
      incidents: [{ policeRef: 'ST/0815' }],
      notes: [{ kind: 'insurance', fields: { policyNumber: 'P-99173' } }],
      documents: [{ category: 'other', title }],
    });

    expect(renderHtml('transfer', garage)).not.toContain(title);
  });

  test("an incident's photos are left out, unless they are the cover or show the bike", () => {
    const garage = buildGarage({
      bike: { coverPhotoId: 'photos-0' },
      photos: [{}, { subject: 'side' }, {}, { subject: 'theft' }],
      incidents: [{ photoIds: ['photos-0', 'photos-1', 'photos-2'] }],
    });

    const { photos } = selectTransferRecords(toDossier(garage), {});

    expect(photos.map((photo) => photo.id)).toEqual(['photos-0', 'photos-1']);
  });

  test('a lock photo is left out even as the cover', () => {
    const garage = buildGarage({
      bike: { coverPhotoId: 'photos-0' },
      photos: [{ subject: 'lock' }],
    });

    expect(listImages(buildTestReport('transfer', garage))).toEqual([]);
  });
});

describe.each(['transfer', 'timeline'])('kind %s, which a buyer reads,', (kind) => {
  test.each(['Radhaus Müller', 'REI'])('drops a title that quotes its vendor %s', (vendor) => {
    const garage = buildGarage({ documents: [{ vendor, title: `Invoice from ${vendor}` }] });

    expect(renderHtml(kind, garage)).not.toContain(vendor);
  });

  test('keeps a title that has a short vendor only inside a word', () => {
    const garage = buildGarage({ documents: [{ vendor: 'REI', title: 'Winterreifen' }] });

    expect(renderHtml(kind, garage)).toContain('Winterreifen');
  });

  test.each([
    ['leasing', 'provider'],
    ['leasing', 'employer'],
    ['membership', 'organisation'],
    ['contact', 'customerNumber'],
  ])('never quotes the %s field %s, even with the seller shown', (noteKind, field) => {
    const value = 'PRIVATE-value';
    const garage = buildGarage({
      bike: { seller: value },
      notes: [{ kind: noteKind, fields: { [field]: value } }],
      documents: [{ title: `Invoice from ${value}`, vendor: `${value} GmbH` }],
      services: [{ workshop: `${value} Service` }],
      photos: [{ caption: `Sticker of ${value}` }],
      reminders: [{ title: `Contract ends: ${value}`, state: 'done' }],
    });

    expect(listMarkers(renderHtml(kind, garage, { options: { seller: true } }))).toEqual([]);
  });

  test("drops a title that quotes an insurance document's vendor", () => {
    const documents = [{ category: 'insurance', vendor: 'Nordrad' }, { title: 'Nordrad premium' }];

    expect(renderHtml(kind, buildGarage({ documents }))).not.toContain('Nordrad');
  });

  test('names a workshop that also sold the bike', () => {
    const garage = buildGarage({
      bike: { seller: 'Radhaus' },
      services: [{ workshop: 'Radhaus' }],
    });

    expect(renderHtml(kind, garage)).toContain('Radhaus');
  });
});

describe('Timeline PDF', () => {
  test('shows no private value by default', () => {
    expect(listMarkers(renderHtml('timeline', MARKED_GARAGE))).toEqual([]);
  });

  test('option privateDetails adds contracts, sellers and places', () => {
    const html = renderHtml('timeline', MARKED_GARAGE, { options: { privateDetails: true } });

    expect(listMarkers(html)).toEqual([
      'insuranceDocument',
      'leasingDocument',
      'place',
      'seller',
      'vendor',
    ]);
  });
});

describe('incident report', () => {
  test('shows the incident and the seller, and no other private value', () => {
    expect(listMarkers(renderHtml('report', MARKED_GARAGE))).toEqual(
      listMarkers(`${JSON.stringify(MARKED_GARAGE.incidents)} PRIVATE-seller`),
    );
  });

  test('the policy option adds only insurance notes', () => {
    const defaultMarkers = listMarkers(renderHtml('report', MARKED_GARAGE));
    const markers = listMarkers(renderHtml('report', MARKED_GARAGE, { options: { policy: true } }));

    expect(markers.filter((marker) => !defaultMarkers.includes(marker))).toEqual([
      'insurer',
      'policy',
    ]);
  });

  test('shows only the chosen photos', () => {
    const garage = buildGarage({
      bike: { coverPhotoId: 'photos-0' },
      photos: [{}, {}],
      incidents: [{ photoIds: ['photos-1'] }],
    });

    const images = listImages(buildTestReport('report', garage));

    expect(images.map((image) => image.attachment.id)).toEqual(['photos-1']);
  });

  test.each([
    ['has the purchase price', [{ date: '2024-03-14', amount: 89 }, { amount: 3299 }]],
    ['is closest to the purchase date', [{ date: '2026-01-01' }, { date: '2024-03-15' }]],
    ['is dated near the purchase, before an undated one', [{}, { date: '2024-03-15' }]],
  ])('attaches by default the document that %s', (_description, documents) => {
    const bike = { purchaseDate: '2024-03-14', purchasePrice: 3299 };
    const dossier = toDossier(buildGarage({ bike, documents }));
    const options = getDefaultOptions(listReportOptions('report', dossier, CONTEXT));

    expect(listSelectedDocuments(dossier, options)).toEqual([dossier.documents[1]]);
  });
});

test('the Full Dossier shows every private value', () => {
  expect(listMarkers(renderHtml('full', MARKED_GARAGE))).toEqual(
    listMarkers(JSON.stringify(MARKED_GARAGE)),
  );
});

describe.each(['full', 'timeline'])('the prices in kind %s', (kind) => {
  const soldBike = { status: 'sold', purchasePrice: 3299, salePrice: 900 };

  test.each([
    ['GBP', '£900.00'],
    [null, '€900.00'],
  ])('with saleCurrency %p are €3,299.00 and %s', (saleCurrency, expectedSalePrice) => {
    const html = renderHtml(kind, buildGarage({ bike: { ...soldBike, saleCurrency } }));

    expect(html.match(/[€£][\d,.]+/g)).toEqual(['€3,299.00', expectedSalePrice]);
  });
});

test('service costs are totalled per currency', () => {
  const services = [{ cost: 49.9 }, { cost: 1299, currency: 'EUR' }, { cost: 20, currency: 'GBP' }];

  expect(renderHtml('full', buildGarage({ services }))).toContain('€1,348.90 + £20.00');
});

test.each(['full', 'transfer', 'timeline', 'report'])('kind %s escapes every text', (kind) => {
  const json = JSON.stringify(MARKED_GARAGE).replace(
    /PRIVATE-|Commuter|GZ6|Purchase/g,
    '<marquee>',
  );
  const options = {
    seller: true,
    keyNumber: true,
    privateNotes: true,
    privateDetails: true,
    policy: true,
  };

  expect(renderHtml(kind, JSON.parse(json), { options })).not.toContain('<marquee');
});

test('the printed document inlines each image', () => {
  const preparedReport = {
    report: buildTestReport('full', buildGarage()),
    imageUrls: { side: 'data:image/jpeg;base64,AAAA' },
    fontHtml: '',
  };

  expect(renderPrintHtml(preparedReport, '<img data-image="side" alt="">')).toContain(
    '<img src="data:image/jpeg;base64,AAAA" alt="">',
  );
});

test.each([
  ['DE', 595, 842],
  ['US', 612, 792],
  [null, 595, 842],
])('region %s prints on %i × %i points', (region, width, height) => {
  expect(buildTestReport('full', buildGarage(), { context: { region } }).paperSize).toEqual({
    width,
    height,
  });
});

test('the file name has the title, the date and a safe bike name', () => {
  const garage = buildGarage({ bike: { name: 'City/Tour' } });

  expect(buildTestReport('transfer', garage).fileName).toBe(
    'Transfer Dossier - 2027-01-08 - City Tour.pdf',
  );
});
