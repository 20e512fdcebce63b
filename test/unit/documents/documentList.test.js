import { getDefaultTitle } from '../../../domain/documents/documentForm';
import { filterDocuments, sortDocuments } from '../../../domain/documents/documentList';
import { createI18n } from '../../../locales/createI18n';

const listIds = (documents) => documents.map((document) => document.id);

test('documents sort newest first, an undated one by the day it was saved', () => {
  const documents = [
    { id: 'old', date: '2020-05-01', updatedAt: '2026-03-09T12:00:00Z' },
    { id: 'imported', date: null, updatedAt: null },
    { id: 'undated', date: null, updatedAt: '2025-01-15T12:00:00Z' },
    { id: 'new', date: '2026-03-01', updatedAt: null },
  ];

  expect(listIds(sortDocuments(documents))).toEqual(['new', 'undated', 'old', 'imported']);
});

describe('filterDocuments', () => {
  const documents = [
    { id: 'commuter-manual', bikeId: 'commuter', category: 'manual' },
    { id: 'commuter-receipt', bikeId: 'commuter', category: 'receipt' },
    { id: 'gravel-manual', bikeId: 'gravel', category: 'manual' },
    { id: 'gravel-invoice', bikeId: 'gravel', category: 'invoice' },
    { id: 'wheel-invoice', bikeId: 'gravel', category: 'invoice' },
  ];
  const result = filterDocuments(documents, { bikeId: 'gravel', category: 'manual' });

  test('combines both filters', () => {
    expect(listIds(result.matches)).toEqual(['gravel-manual']);
  });

  test('counts each option within the other filter', () => {
    expect(Object.fromEntries(result.countsByBikeId)).toEqual({ commuter: 1, gravel: 1 });
    expect(Object.fromEntries(result.countsByCategory)).toEqual({ manual: 1, invoice: 2 });
  });
});

describe('getDefaultTitle', () => {
  const { t } = createI18n('en');
  const photo = { mimeType: 'image/jpeg', fileName: 'IMG_0412.jpg' };
  const pdf = { mimeType: 'application/pdf', fileName: 'Kiox_300_manual.pdf' };

  test.each([
    [
      { category: 'receipt', vendor: 'Riese & Müller', pages: [pdf] },
      'Receipt from Riese & Müller',
    ],
    [{ category: 'manual', vendor: null, pages: [pdf] }, 'Kiox 300 manual'],
    [{ category: 'invoice', vendor: null, pages: [photo] }, 'Invoice'],
    [{ category: 'other', vendor: null, pages: [] }, 'Document'],
  ])('titles %j as "%s"', (values, expectedTitle) => {
    expect(getDefaultTitle(values, t)).toBe(expectedTitle);
  });

  test('stays within the length limit of a title', () => {
    const values = { category: 'invoice', vendor: 'x'.repeat(500), pages: [] };

    expect(getDefaultTitle(values, t)).toHaveLength(500);
  });
});
