import { getValuesFromDocument } from '../../../domain/history/historyForms';
import { listWorkshops, searchServices } from '../../../domain/history/serviceList';
import { sortByDateProximity } from '../../../domain/history/sortByDateProximity';
import { createI18n } from '../../../locales/createI18n';
import { buildBike } from '../../support/buildBike';
import { buildService } from '../../support/historyBuilders';

test.each([
  ['kette', ['chain', 'repair']],
  ['mueller', ['chain']],
  ['reparatur 2024', ['repair']],
  ['reparatur 2026', []],
  [' ', ['chain', 'repair']],
])('searching for %j finds %j', (query, expectedIds) => {
  const services = [
    buildService({ id: 'chain', workshop: 'Zweirad Müller' }),
    buildService({ id: 'repair', type: 'repair', date: '2024-05-01', notes: 'Kettenschutz neu' }),
  ];

  expect(searchServices(services, query, createI18n('de').t).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('workshops are listed once, in their most frequent spelling, most used first', () => {
  const services = ['Speichenwerk', 'radhaus', null, 'Radhaus', '', 'Radhaus'].map((workshop) =>
    buildService({ workshop }),
  );

  expect(listWorkshops(services)).toEqual(['Radhaus', 'Speichenwerk']);
});

test('documents nearest to the entry’s date come first, and undated ones last', () => {
  const documents = [null, '2026-09-01', '2026-03-05', '2026-02-28'].map((date) => ({ date }));

  expect(sortByDateProximity(documents, '2026-03-01').map(({ date }) => date)).toEqual([
    '2026-02-28',
    '2026-03-05',
    '2026-09-01',
    null,
  ]);
});

test('a document’s empty fields are not offered to the entry', () => {
  const document = { date: null, amount: 0, currency: null, vendor: null };

  expect(getValuesFromDocument(document, buildBike())).toEqual({ cost: 0, currency: 'EUR' });
});
