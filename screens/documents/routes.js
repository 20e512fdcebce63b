import { BikeDocumentsScreen } from './BikeDocumentsScreen';
import { DocumentEditorScreen } from './editor/DocumentEditorScreen';
import { DocumentViewerScreen } from './viewer/DocumentViewerScreen';

export const documentRoutes = {
  Documents: BikeDocumentsScreen,
  DocumentEditor: DocumentEditorScreen,
  DocumentViewer: DocumentViewerScreen,
};
