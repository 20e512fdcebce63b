import { ChecklistScreen } from './ChecklistScreen';
import { ChecklistsScreen } from './ChecklistsScreen';

export const checklistRoutes = { Checklists: ChecklistsScreen, Checklist: ChecklistScreen };
