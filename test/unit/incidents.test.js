import { getTimeHint } from '../../domain/incidents/getTimeHint';
import {
  buildInitialValues,
  toFormValues,
  toIncidentFields,
} from '../../domain/incidents/incidentForm';
import { listIncidentFacts } from '../../domain/incidents/listIncidentFacts';
import { incidentSchema } from '../../domain/schemas/incident';
import { buildGarage } from '../support/reportGarages';

const buildIncident = (fields) => buildGarage({ incidents: [fields] }).incidents[0];

test('an incident passes through its form values unchanged', () => {
  const incident = buildIncident({ leftAt: '2026-02-28T23:59:00', lock: 'Chain', place: 'Yard' });

  expect(incidentSchema.parse(toIncidentFields(toFormValues(incident)))).toEqual(incident);
});

test('damage keeps none of the details entered for a theft', () => {
  const values = toFormValues(buildIncident({ leftAt: '2026-02-28T18:00:00', lockedTo: 'Rack' }));

  expect(toIncidentFields({ ...values, kind: 'damage' })).toMatchObject({
    leftAt: null,
    lockedTo: null,
  });
});

test('a new incident starts with the cover and the identifying photos', () => {
  const { bikes, photos } = buildGarage({
    bike: { coverPhotoId: 'photos-0' },
    photos: [{}, { subject: 'lock' }, { subject: 'frameNumber' }, {}],
  });

  const { photoIds } = buildInitialValues({ bike: bikes[0], photos, now: '2026-03-01T09:30:00' });

  expect(photoIds).toEqual(['photos-0', 'photos-2']);
});

test.each([
  ['occurredAt', { occurredAt: '2026-03-01T12:01:00' }, 'future'],
  ['occurredAt', { leftAt: '2026-03-01T10:00:00' }, 'beforeLeft'],
  ['occurredAt', { foundMissingAt: '2026-03-01T08:00:00' }, 'afterFound'],
  [
    'foundMissingAt',
    { leftAt: '2026-03-01T08:00:00', foundMissingAt: '2026-03-01T07:00:00' },
    'beforeLeft',
  ],
  ['occurredAt', { leftAt: '2026-03-01T08:00:00', foundMissingAt: '2026-03-01T09:30:00' }, null],
])('the hint for %s of %j is %s', (field, fields, expectedHint) => {
  expect(getTimeHint(toFormValues(buildIncident(fields)), field, '2026-03-01T12:00:00')).toBe(
    expectedHint,
  );
});

test('the checklist for damage asks for no facts of a theft', () => {
  const facts = listIncidentFacts(buildIncident({ kind: 'damage' }));

  expect(facts.map((fact) => fact.key)).toEqual(['place', 'description', 'contact', 'photos']);
});
