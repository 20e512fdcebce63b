import {
  findDocumentWithSameFile,
  findRepeatedPage,
} from '../../../domain/documents/duplicateFiles';
import {
  addPages,
  hasPageChanges,
  moveSelectedPage,
  recordScan,
  removePage,
  replacePage,
  resolveScannedText,
  startPageEdits,
} from '../../../domain/documents/pageEdits';

const unedited = startPageEdits([{ fileUri: 'front' }, { fileUri: 'back' }]);
const extended = addPages(unedited, [{ uri: 'draft' }]);
const rescanned = recordScan(extended, 'New text', extended.pages);
const [frontPage, , draftPage] = extended.pages;

describe('resolveScannedText', () => {
  test('keeps the stored text when pages are added, moved and rotated', () => {
    const edits = replacePage(moveSelectedPage(extended, 0), frontPage, { uri: 'rotated' });

    expect(resolveScannedText(edits)).toBeUndefined();
  });

  test('removes the stored text with a stored page', () => {
    expect(resolveScannedText(removePage(unedited, frontPage))).toBeNull();
  });

  test('prefers a new scan', () => {
    expect(resolveScannedText(rescanned)).toBe('New text');
  });

  test('removes both texts with a page that both cover', () => {
    expect(resolveScannedText(removePage(rescanned, frontPage))).toBeNull();
  });

  test('falls back to the stored text when only the new scan lost a page', () => {
    expect(resolveScannedText(removePage(rescanned, draftPage))).toBeUndefined();
  });

  test('ignores a scan that ends after one of its pages was removed', () => {
    const edits = recordScan(removePage(extended, draftPage), 'Late text', extended.pages);

    expect(resolveScannedText(edits)).toBeUndefined();
  });
});

test.each([
  ['no edit', unedited, false],
  ['a page added and removed again', removePage(extended, draftPage), false],
  ['an added page', extended, true],
  ['a removed last page', removePage(unedited, unedited.pages[1]), true],
  ['a moved page', moveSelectedPage(unedited, 1), true],
  ['a rotated page', replacePage(unedited, frontPage, { uri: 'rotated' }), true],
  ['a scan', recordScan(unedited, 'Text', unedited.pages), true],
])('hasPageChanges after %s', (_description, edits, expectedResult) => {
  expect(hasPageChanges(edits)).toBe(expectedResult);
});

test('removing the selected last page selects the one before it', () => {
  expect(removePage(extended, draftPage).selectedIndex).toBe(1);
});

describe('duplicate files', () => {
  const documents = [{ id: 'policy', fileHash: null, extraPages: [{ fileHash: 'c0ffee' }] }];
  const findDuplicate = (fileHash, documentId) =>
    findDocumentWithSameFile(documents, { documentId, pages: [{ fileHash }] });

  test('a later page of another document counts', () => {
    expect(findDuplicate('c0ffee').id).toBe('policy');
  });

  test('a document is no duplicate of itself', () => {
    expect(findDuplicate('c0ffee', 'policy')).toBeUndefined();
  });

  test('imported pages without a hash match nothing', () => {
    expect(findDuplicate(null)).toBeUndefined();
    expect(findRepeatedPage([{ fileHash: null }, { fileHash: null }])).toBeNull();
  });
});
