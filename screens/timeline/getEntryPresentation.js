import {
  DOCUMENT_CATEGORY_ICONS,
  INCIDENT_KIND_ICONS,
  SERVICE_TYPE_ICONS,
} from '../../constants/icons';

const PRESENTERS = {
  purchase: () => ({
    icon: 'bag-check-outline',
    color: 'accent',
    isMilestone: true,
    routeName: 'BikeEditor',
    params: { focusField: 'purchaseDate' },
  }),
  service: (service) => ({
    icon: SERVICE_TYPE_ICONS[service.type],
    color: 'accent',
    routeName: 'ServiceEditor',
    params: { serviceId: service.id },
  }),
  document: (document) => ({
    icon: DOCUMENT_CATEGORY_ICONS[document.category],
    color: 'sky',
    routeName: 'DocumentEditor',
    params: { documentId: document.id },
  }),
  incident: (incident) => ({
    icon: INCIDENT_KIND_ICONS[incident.kind],
    color: 'danger',
    routeName: 'IncidentDetail',
    params: { incidentId: incident.id },
  }),
  reminder: (reminder) => ({
    icon: 'checkmark',
    color: 'success',
    routeName: 'ReminderEditor',
    params: { reminderId: reminder.id },
  }),
  sale: () => ({
    icon: 'swap-horizontal-outline',
    color: 'accent',
    isMilestone: true,
    routeName: 'BikeEditor',
    params: { focusField: 'saleDate' },
  }),
};

/** Returns the `icon` and theme `color` of a timeline entry, and the route of its record. */
export const getEntryPresentation = ({ type, record }) => PRESENTERS[type](record);
