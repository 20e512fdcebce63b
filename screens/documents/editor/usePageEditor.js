import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentPicker } from '../../../components/attachments/useAttachmentPicker';
import {
  addPages,
  moveSelectedPage,
  recordScan,
  removePage,
  replacePage,
  selectPage,
  startPageEdits,
} from '../../../domain/documents/pageEdits';
import { listDocumentPages } from '../../../domain/schemas/document';

/** Holds the unsaved page `edits` of `document`, which is null for a new one. */
export function usePageEditor(document, bikeId) {
  const { t } = useTranslation();
  const picker = useAttachmentPicker({ purpose: 'paper', bikeId });
  const [edits, setEdits] = useState(() =>
    startPageEdits(document ? listDocumentPages(document) : []),
  );
  const selectedPage = edits.pages[edits.selectedIndex];

  const applyEdit = (edit, ...editArguments) =>
    setEdits((currentEdits) => edit(currentEdits, ...editArguments));

  async function addFrom(source) {
    applyEdit(addPages, await picker.pickFrom(source, { allowsMultiple: true }));
  }

  async function addFromChosenSource() {
    const title = t('documents.pages.add');
    applyEdit(addPages, await picker.requestAttachments({ title, allowsMultiple: true }));
  }

  async function rotateSelected() {
    applyEdit(replacePage, selectedPage, await picker.rotateAttachment(selectedPage));
  }

  return {
    edits,
    selectedPage,
    isBusy: picker.isBusy,
    error: picker.error,
    addFrom,
    addFromChosenSource,
    rotateSelected,
    moveSelected: (targetIndex) => applyEdit(moveSelectedPage, targetIndex),
    removeSelected: () => applyEdit(removePage, selectedPage),
    selectIndex: (index) => applyEdit(selectPage, index),
    keepScannedText: (ocrText, scannedPages) => applyEdit(recordScan, ocrText, scannedPages),
  };
}
