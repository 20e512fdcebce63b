import { LinkDocumentScreen } from './editor/LinkDocumentScreen';
import { ServiceEditorScreen } from './editor/ServiceEditorScreen';
import { ReadingsScreen } from './odometer/ReadingsScreen';
import { ServiceHistoryScreen } from './ServiceHistoryScreen';

export const historyRoutes = {
  ServiceHistory: ServiceHistoryScreen,
  ServiceEditor: ServiceEditorScreen,
  LinkDocument: LinkDocumentScreen,
  Readings: ReadingsScreen,
};
