import { ServiceEditorScreen } from './editor/ServiceEditorScreen';
import { ReadingsScreen } from './odometer/ReadingsScreen';
import { ServiceHistoryScreen } from './ServiceHistoryScreen';

export const historyRoutes = {
  ServiceHistory: ServiceHistoryScreen,
  ServiceEditor: ServiceEditorScreen,
  Readings: ReadingsScreen,
};
