import { checklistRoutes } from '../checklists/routes';
import { documentRoutes } from '../documents/routes';
import { exportRoutes } from '../exports/routes';
import { garageRoutes } from '../garage/routes';
import { historyRoutes } from '../history/routes';
import { incidentRoutes } from '../incidents/routes';
import { noteRoutes } from '../notes/routes';
import { parkingRoutes } from '../parking/routes';
import { photoRoutes } from '../photos/routes';
import { reminderRoutes } from '../reminders/routes';
import { settingsRoutes } from '../settings/routes';
import { timelineRoutes } from '../timeline/routes';
import { MainTabs } from './MainTabs';

export const stackRoutes = {
  Tabs: MainTabs,
  ...checklistRoutes,
  ...documentRoutes,
  ...exportRoutes,
  ...garageRoutes,
  ...historyRoutes,
  ...incidentRoutes,
  ...noteRoutes,
  ...parkingRoutes,
  ...photoRoutes,
  ...reminderRoutes,
  ...settingsRoutes,
  ...timelineRoutes,
};
