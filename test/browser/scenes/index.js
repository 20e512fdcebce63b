import { backupScenes } from './backup';
import { checklistScenes } from './checklists';
import { documentScenes } from './documents';
import { exportScenes } from './exports';
import { garageScenes } from './garage';
import { historyScenes } from './history';
import { incidentScenes } from './incidents';
import { noteScenes } from './notes';
import { parkingScenes } from './parking';
import { photoScenes } from './photos';
import { reminderScenes } from './reminders';
import { scanScenes } from './scan';
import { settingsScenes } from './settings';
import { timelineScenes } from './timeline';

// Scene name → function that drives the app to one state of one screen, in either language.
// The screenshots and the language, layout and accessibility tests all run over this list.
export const SCENES = {
  ...garageScenes,
  ...photoScenes,
  ...documentScenes,
  ...scanScenes,
  ...historyScenes,
  ...reminderScenes,
  ...noteScenes,
  ...checklistScenes,
  ...parkingScenes,
  ...timelineScenes,
  ...exportScenes,
  ...incidentScenes,
  ...backupScenes,
  ...settingsScenes,
};
