import { ASSISTANT_STEPS } from '../../../domain/incidents/incidentForm';
import { openBareBike, openSampleBike, openSampleSection } from './openers';

/** From Bike detail. */
export const openAssistant = (app) => app.tapRow(app.t('bike.exports.assistant.label'));

/** Taps Next on every step from `startStep` until `endStep` shows. */
export async function advanceAssistant(app, startStep, endStep) {
  const [startIndex, endIndex] = [startStep, endStep].map((step) => ASSISTANT_STEPS.indexOf(step));
  for (const step of ASSISTANT_STEPS.slice(startIndex + 1, endIndex + 1)) {
    await app.tapButton(app.t('incidents.assistant.next'));
    await app.getByRole('heading', app.t(`incidents.steps.${step}.title`)).waitFor();
  }
}

/** From Bike detail to the question whether the bike is stolen, with nothing entered. */
export async function recordBareTheft(app) {
  await openAssistant(app);
  await advanceAssistant(app, 'kind', 'checklist');
  await app.tapButton(app.t('incidents.assistant.finish'));
  await app.getButton(app.t('incidents.status.stolen.action')).waitFor();
}

/** From Bike detail. */
export async function openOnlyIncident(app) {
  await app.openSection('Incidents');
  const getCard = (kind) => app.getRow(app.t(`common.incidentKinds.${kind}`));
  await getCard('damage').or(getCard('theft')).click();
}

async function openSampleIncident(app) {
  await openSampleBike(app);
  await openOnlyIncident(app);
}

async function openSampleIncidentEditor(app) {
  await openSampleIncident(app);
  await app.tapButton(app.t('incidents.edit'));
}

async function openIncidentsOfStolenBike(app) {
  await openBareBike(app);
  await recordBareTheft(app);
  await app.tapButton(app.t('incidents.status.stolen.action'));
  await app.goBack();
  await app.openSection('Incidents');
}

const openAssistantStep = (openBike, step) => async (app) => {
  await openBike(app);
  await openAssistant(app);
  await advanceAssistant(app, 'kind', step);
};

export const incidentScenes = {
  ...Object.fromEntries(
    ASSISTANT_STEPS.map((step) => [`assistant-${step}`, openAssistantStep(openSampleBike, step)]),
  ),
  'assistant-photos-empty': openAssistantStep(openBareBike, 'photos'),
  async 'assistant-draft'(app) {
    await openAssistantStep(openBareBike, 'description')(app);
    await app.goBack();
    await openAssistant(app);
  },
  async 'assistant-mark-stolen'(app) {
    await openSampleBike(app);
    await recordBareTheft(app);
  },
  incidents: (app) => openSampleSection(app, 'Incidents'),
  async 'incidents-empty'(app) {
    await openSampleIncidentEditor(app);
    await app.tapButton(app.t('incidents.delete.label'));
    await app.tapButton(app.t('common.delete'));
    await app.getText(app.t('incidents.empty.title')).waitFor();
  },
  'incidents-stolen': openIncidentsOfStolenBike,
  'incident-detail': openSampleIncident,
  async 'incident-detail-empty'(app) {
    await openIncidentsOfStolenBike(app);
    await app.tapRow(app.t('common.incidentKinds.theft'));
  },
  'incident-editor': openSampleIncidentEditor,
};
