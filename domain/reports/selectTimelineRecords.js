import { redactDossier } from './redactDossier';

/** What the Timeline PDF may show. An incident's place can be the owner's home or parking spot. */
export function selectTimelineRecords(dossier, options) {
  if (options.privateDetails) return dossier;
  return {
    ...redactDossier(dossier, { seller: false, keyNumber: false }),
    incidents: dossier.incidents.map((incident) => ({ ...incident, place: '' })),
  };
}
