import { MAX_SHORT_TEXT_LENGTH } from '../../constants/limits';
import { getFileKind } from '../attachments/fileTypes';

export const defineDocumentRules = (rule) => ({
  bikeId: rule.selection(),
  category: rule.selection(),
  title: rule.text(),
  date: rule.date(),
  amount: rule.amount(),
  currency: rule.selection(),
  vendor: rule.text(),
  notes: rule.longText(),
});

// A camera's file names, such as IMG_0412, say nothing.
function getTitleFromFileName(page) {
  if (!page?.fileName || getFileKind(page) === 'image') return '';
  return page.fileName
    .replace(/\.\w+$/, '')
    .replace(/_+/g, ' ')
    .trim();
}

/** The title of a document that is saved without one. */
export function getDefaultTitle({ category, vendor, pages }, t) {
  const kind = t(
    category === 'other' ? 'documents.editor.otherKind' : `common.documentCategories.${category}`,
  );
  const title = vendor
    ? t('documents.editor.titleWithVendor', { kind, vendor })
    : getTitleFromFileName(pages[0]) || kind;
  return title.slice(0, MAX_SHORT_TEXT_LENGTH);
}
