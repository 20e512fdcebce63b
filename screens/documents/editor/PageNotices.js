import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/display/Notice';
import { PermissionNotice } from '../../../components/display/PermissionNotice';
import {
  findDocumentWithSameFile,
  findRepeatedPage,
} from '../../../domain/documents/duplicateFiles';
import { listAddedPages, resolveScannedText } from '../../../domain/documents/pageEdits';
import { useBike } from '../../../services/bikes.service';
import { useDocuments, useScannedText } from '../../../services/documents.service';

function DuplicateFileNotice({ documentId, edits }) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const duplicate = findDocumentWithSameFile(documents, {
    documentId,
    pages: listAddedPages(edits),
  });
  const bike = useBike(duplicate?.bikeId);
  if (!duplicate) return null;

  const values = { title: duplicate.title, bikeName: bike.name };
  return <Notice tone="accent" message={t('documents.hints.duplicateFile', values)} />;
}

function RepeatedPageNotice({ edits }) {
  const { t } = useTranslation();
  const pageNumbers = findRepeatedPage(edits.pages);
  if (!pageNumbers) return null;
  return <Notice tone="accent" message={t('documents.hints.repeatedPage', pageNumbers)} />;
}

function ScannedTextNotice({ documentId, edits }) {
  const { t } = useTranslation();
  const ocrText = resolveScannedText(edits);
  const removedStoredText = useScannedText(ocrText === null ? documentId : null);
  if (ocrText) {
    return <Notice icon="search-outline" message={t('documents.hints.scannedTextKept')} />;
  }

  const isFirstScanRemoved = edits.scan !== null && !documentId;
  if (!removedStoredText && !isFirstScanRemoved) return null;
  return <Notice message={t('documents.hints.scannedTextRemoved')} />;
}

export function PageNotices({ documentId, pageEditor: { edits, error } }) {
  return (
    <>
      <PermissionNotice error={error} />
      <DuplicateFileNotice documentId={documentId} edits={edits} />
      <RepeatedPageNotice edits={edits} />
      <ScannedTextNotice documentId={documentId} edits={edits} />
    </>
  );
}
