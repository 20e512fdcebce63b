import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditor } from '../../../components/editor/useEditor';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { defineDocumentRules, getDefaultTitle } from '../../../domain/documents/documentForm';
import { hasPageChanges, resolveScannedText } from '../../../domain/documents/pageEdits';
import { useBikes } from '../../../services/bikes.service';
import {
  useDeleteDocument,
  useDocument,
  useDocuments,
  useSaveDocument,
} from '../../../services/documents.service';
import { ScanControls } from '../../scan/ScanControls';
import { useShareAction } from '../useShareAction';
import { DocumentFields } from './DocumentFields';
import { NoPagesCard } from './NoPagesCard';
import { PageNotices } from './PageNotices';
import { PagesCard } from './PagesCard';
import { PendingFrameNumber } from './PendingFrameNumber';
import { SavedDocumentSections } from './SavedDocumentSections';
import { usePageEditor } from './usePageEditor';

const WATCHED_FIELDS = ['bikeId', 'category', 'title', 'date', 'amount', 'currency', 'vendor'];

function DocumentEditor({ screenTitle, document, initialValues, bikes, navigation }) {
  const { t } = useTranslation();
  const saveDocument = useSaveDocument();
  const deleteDocument = useDeleteDocument();
  const pageEditor = usePageEditor(document, initialValues.bikeId);
  const [pendingFrameNumber, setPendingFrameNumber] = useState(null);
  const { pages, selectedIndex } = pageEditor.edits;

  const saveValues = (values) =>
    saveDocument.mutateAsync({
      documentId: document?.id,
      values: { ...values, title: values.title ?? getDefaultTitle({ ...values, pages }, t) },
      pages,
      ocrText: resolveScannedText(pageEditor.edits),
      frameNumber: pendingFrameNumber,
    });
  const editor = useEditor({
    record: initialValues,
    defineRules: defineDocumentRules,
    hasOtherChanges: hasPageChanges(pageEditor.edits) || pendingFrameNumber !== null,
    saveValues,
  });

  const { bikeId, category, title, ...scannableValues } = useParsedValues(editor, WATCHED_FIELDS);
  const bike = bikes.find(({ id }) => id === bikeId);
  const defaultTitle = getDefaultTitle({ category, vendor: scannableValues.vendor, pages }, t);
  const nameParts = [title ?? defaultTitle, bike.name];
  const shareAction = useShareAction(pages, nameParts);

  function applySuggestions({ frameNumber, ...fieldValues }) {
    editor.setValues(fieldValues);
    if (frameNumber) setPendingFrameNumber(frameNumber === bike.frameNumber ? null : frameNumber);
  }

  const openViewer = () =>
    navigation.navigate('DocumentViewer', {
      title: title ?? defaultTitle,
      pages,
      initialPageIndex: selectedIndex,
      nameParts,
    });

  const scanControls = (
    <ScanControls
      pages={pages}
      currentValues={{ ...scannableValues, frameNumber: bike.frameNumber }}
      onApply={applySuggestions}
      onTextRead={pageEditor.keepScannedText}
    />
  );

  // Saving while a page is being added or rotated would lose that change.
  const busyProps = pageEditor.isBusy && { footer: <Button label={t('common.save')} isBusy /> };

  return (
    <EditorScreen
      editor={editor}
      title={screenTitle}
      actions={pages.length > 0 ? [shareAction] : []}
      {...busyProps}
    >
      {pages.length > 0 ? (
        <PagesCard pageEditor={pageEditor} scanControls={scanControls} onOpenViewer={openViewer} />
      ) : (
        <NoPagesCard control={editor.control} pageEditor={pageEditor} />
      )}
      <PageNotices documentId={document?.id} pageEditor={pageEditor} />
      {pendingFrameNumber !== null && (
        <PendingFrameNumber
          bike={bike}
          frameNumber={pendingFrameNumber}
          onDiscard={() => setPendingFrameNumber(null)}
        />
      )}
      <DocumentFields
        control={editor.control}
        values={scannableValues}
        bikes={bikes}
        defaultTitle={defaultTitle}
      />
      {document && (
        <SavedDocumentSections
          document={document}
          isMoving={bikeId !== document.bikeId}
          onDelete={() => editor.closeAfter(deleteDocument.mutateAsync(document.id))}
        />
      )}
    </EditorScreen>
  );
}

/** Params: `documentId` to edit a document; `bikeId` and `category` preset a new one. */
export function DocumentEditorScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { documentId, bikeId, category } = route.params ?? {};
  const document = useDocument(documentId);
  const documents = useDocuments();
  const bikes = useBikes();
  const screenTitle = t(documentId ? 'documents.editor.editTitle' : 'documents.editor.newTitle');
  if (!documents || !bikes || (documentId && !document)) {
    return <LoadingScreen title={screenTitle} />;
  }

  const bike = bikes.find(({ id }) => id === (document?.bikeId ?? bikeId)) ?? bikes[0];
  const initialValues = {
    bikeId: bike.id,
    category: category ?? 'invoice',
    ...document,
    currency: document?.currency ?? bike.currency,
  };
  return (
    <DocumentEditor
      screenTitle={screenTitle}
      document={document}
      initialValues={initialValues}
      bikes={bikes}
      navigation={navigation}
    />
  );
}
