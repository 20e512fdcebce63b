import fc from 'fast-check';
import { getTimeHint } from '../../../domain/incidents/getTimeHint';
import {
  buildInitialValues,
  toFormValues,
  toIncidentFields,
} from '../../../domain/incidents/incidentForm';
import { listIncidentFacts } from '../../../domain/incidents/listIncidentFacts';
import { parseTime } from '../../../domain/input/parseTime';
import { incidentSchema } from '../../../domain/schemas/incident';
import { buildGarage } from '../../support/reportGarages';

const buildIncident = (fields) => buildGarage({ incidents: [fields] }).incidents[0];

describe('parseTime', () => {
  test.each([
    ['14:30', '14:30'],
    ['14.30', '14:30'],
    ['14,30', '14:30'],
    ['1430', '14:30'],
    ['930', '09:30'],
    ['9', '09:00'],
    ['14 Uhr', '14:00'],
    ['14h30', '14:30'],
    [' 2:30 PM ', '14:30'],
    ['2 p.m.', '14:00'],
    ['12:15am', '00:15'],
    ['12 pm', '12:00'],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseTime(text)).toEqual({ value });
  });

  test.each(['24:00', '12:60', '14:3', '13 pm', '0 am', 'noon', '-1'])('rejects "%s"', (text) => {
    expect(parseTime(text)).toEqual({ error: 'invalidTime' });
  });

  test('reads back every time that a locale prints', () => {
    const instants = fc.integer({ min: 0, max: 1439 }).map((minute) => new Date(minute * 60_000));
    fc.assert(
      fc.property(instants, fc.constantFrom('en-US', 'en-GB', 'de-DE'), (instant, locale) => {
        const text = instant.toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' });
        expect(parseTime(text)).toEqual({ value: instant.toISOString().slice(11, 16) });
      }),
    );
  });
});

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
