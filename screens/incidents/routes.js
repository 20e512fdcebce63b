import { IncidentAssistantScreen } from './assistant/IncidentAssistantScreen';
import { IncidentDetailScreen } from './IncidentDetailScreen';
import { IncidentEditorScreen } from './IncidentEditorScreen';
import { IncidentsScreen } from './IncidentsScreen';

export const incidentRoutes = {
  Incidents: IncidentsScreen,
  IncidentDetail: IncidentDetailScreen,
  IncidentEditor: IncidentEditorScreen,
  IncidentAssistant: IncidentAssistantScreen,
};
