import { buildTimeline } from '../../domain/timeline/buildTimeline';
import { describeTimelineEntry } from '../../domain/timeline/describeTimelineEntry';
import { listTimelineItems } from '../../domain/timeline/listTimelineItems';
import { buildBike } from '../support/buildBike';
import { createLocalization } from '../support/createLocalization';
import { buildService } from '../support/historyBuilders';

const NO_RECORDS = { bike: buildBike(), services: [], documents: [], incidents: [], reminders: [] };
const RECORDS = {
  bike: buildBike({
    purchaseDate: '2024-03-14',
    purchasePrice: 3299,
    seller: 'Radhaus',
    status: 'sold',
    saleDate: '2026-10-01',
  }),
  services: [buildService({ id: 'chain', odometerKm: 0, cost: 85, currency: 'CHF' })],
  documents: [
    { id: 'manual', date: null, category: 'manual', title: '', amount: null },
    {
      id: 'invoice',
      date: '2024-03-14',
      category: 'invoice',
      title: 'Lock',
      amount: 0,
      currency: null,
    },
  ],
  incidents: [{ id: 'fall', kind: 'damage', occurredAt: '2025-06-01T12:00:00Z', place: 'Station' }],
  reminders: [
    { id: 'open', title: 'Tyres', state: 'open', doneAt: null },
    { id: 'done', title: 'Brake pads', state: 'done', doneAt: '2026-05-01T12:00:00Z' },
  ],
};

const listKeys = (items) => items.map((item) => item.key);

test('entries are in date order, with the purchase first on its day and undated ones last', () => {
  expect(listKeys(buildTimeline(RECORDS))).toEqual([
    'purchase-bike-1',
    'document-invoice',
    'incident-fall',
    'service-chain',
    'reminder-done',
    'sale-bike-1',
    'document-manual',
  ]);
});

test('a bike with only a name has an empty timeline', () => {
  expect(buildTimeline(NO_RECORDS)).toEqual([]);
});

test('a bike that is active again has no sale', () => {
  expect(buildTimeline({ ...NO_RECORDS, bike: buildBike({ saleDate: '2026-10-01' }) })).toEqual([]);
});

test('a reminder completed at an unknown time is undated', () => {
  const reminders = [{ id: 'done', state: 'done', doneAt: null }];

  expect(buildTimeline({ ...NO_RECORDS, reminders })).toMatchObject([{ date: null }]);
});

test.each([0, 23])('an incident at local hour %d is dated by the local day', (hour) => {
  const incidents = [{ id: 'theft', occurredAt: new Date(2026, 2, 1, hour, 30).toISOString() }];

  expect(buildTimeline({ ...NO_RECORDS, incidents })).toMatchObject([{ date: '2026-03-01' }]);
});

test.each([
  [true, [2026, 2025, 2024, null]],
  [false, [2024, 2025, 2026, null]],
])('with isNewestFirst %p the headings are %j', (isNewestFirst, expectedYears) => {
  const items = listTimelineItems(buildTimeline(RECORDS), { isNewestFirst });

  expect(items.filter(({ kind }) => kind === 'year').map(({ year }) => year)).toEqual(
    expectedYears,
  );
});

test('each type of entry has its texts', () => {
  const context = { ...createLocalization(), bike: RECORDS.bike };

  expect(buildTimeline(RECORDS).map((entry) => describeTimelineEntry(entry, context))).toEqual([
    { title: 'Purchase', detail: 'Radhaus', amountText: '€3,299.00' },
    { title: 'Lock', detail: 'Invoice', amountText: '€0.00' },
    { title: 'Damage', detail: 'Station', amountText: '' },
    { title: 'Service: Chain', detail: '0\u00a0km', amountText: 'CHF\u00a085.00' },
    { title: 'Brake pads', detail: 'Reminder done', amountText: '' },
    { title: 'Sale', detail: '', amountText: '' },
    { title: 'Document', detail: 'Manual', amountText: '' },
  ]);
});
