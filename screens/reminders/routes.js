import { BikeRemindersScreen } from './BikeRemindersScreen';
import { ReminderEditorScreen } from './editor/ReminderEditorScreen';

export const reminderRoutes = {
  Reminders: BikeRemindersScreen,
  ReminderEditor: ReminderEditorScreen,
};
