import { convertToKm } from '../../../domain/distance';
import { getDueStatus, listDueStatuses } from '../../../domain/reminders/dueStatus';
import { formatUrgency } from '../../../domain/reminders/reminderTexts';
import { buildBike } from '../../support/buildBike';
import { buildReminder } from '../../support/buildReminder';
import { createLocalization } from '../../support/createLocalization';

const TODAY = '2027-03-01';

const getStatus = (fields, odometerKm = 1000) =>
  getDueStatus(buildReminder(fields), buildBike({ odometerKm }), TODAY);

test.each([
  [{ dueDate: '2027-02-28' }, 'overdue'],
  [{ dueDate: TODAY }, 'dueSoon'],
  [{ dueDate: '2027-03-31' }, 'dueSoon'],
  [{ dueDate: '2027-04-01' }, 'later'],
  [{ dueKm: 1001 }, 'later'],
  [{ dueDate: '2028-01-01', dueKm: 999 }, 'overdue'],
  [{ dueDate: '2027-03-20', dueKm: 1001 }, 'dueSoon'],
  [{}, 'later'],
])('%j is in the group %s', (fields, expectedGroup) => {
  expect(getStatus(fields).group).toBe(expectedGroup);
});

test('case 4: a reminder is overdue at exactly its distance', () => {
  expect(getStatus({ dueKm: 1500 }, 1500).group).toBe('overdue');
});

test('a due distance summed from miles is reached by the equal reading', () => {
  const dueKm = Array(10)
    .fill(convertToKm(100, 'mi'))
    .reduce((sum, distanceKm) => sum + distanceKm);

  expect(getStatus({ dueKm }, convertToKm(1000, 'mi')).group).toBe('overdue');
});

test('a distance is never overdue without an odometer reading', () => {
  expect(getStatus({ dueKm: 0 }, null).group).toBe('later');
});

test('the most urgent reminder comes first, by date or by distance', () => {
  const reminders = [
    { id: 'farDistance', dueKm: 9000 },
    { id: 'farDate', dueDate: '2027-12-01' },
    { id: 'nearDistance', dueKm: 1050 },
    { id: 'nearDate', dueDate: '2027-03-20' },
    { id: 'overdue', dueKm: 1000 },
  ].map(buildReminder);

  const statuses = listDueStatuses(reminders, [buildBike({ odometerKm: 1000 })], TODAY);

  expect(statuses.map(({ reminder }) => reminder)).toEqual([...reminders].reverse());
});

test.each(['sold', 'stolen'])('a %s bike has nothing due', (status) => {
  expect(
    listDueStatuses([buildReminder({ dueDate: TODAY })], [buildBike({ status })], TODAY),
  ).toEqual([]);
});

test.each([
  [{ dueDate: '2027-02-26' }, '3 days overdue', 'seit 3 Tagen überfällig'],
  [{ dueDate: '2027-02-28' }, '1 day overdue', 'seit 1 Tag überfällig'],
  [{ dueDate: TODAY }, 'today', 'heute'],
  [{ dueDate: '2027-03-02' }, 'tomorrow', 'morgen'],
  [{ dueDate: '2027-03-22' }, 'in 3 weeks', 'in 3 Wochen'],
  [{ dueDate: '2028-03-01' }, 'in 12 months', 'in 12 Monaten'],
  [{ dueDate: '2030-03-01' }, 'in 3 years', 'in 3 Jahren'],
  [{ dueKm: 2690 }, 'in 1,690\u00a0km', 'in 1.690\u00a0km'],
  [{ dueKm: 1000 }, 'due now', 'jetzt fällig'],
  [{ dueKm: 880 }, '120\u00a0km overdue', 'seit 120\u00a0km überfällig'],
])('%j reads "%s" and "%s"', (fields, ...expectedTexts) => {
  const texts = ['en-GB', 'de-DE'].map((locale) =>
    formatUrgency(getStatus(fields), createLocalization(locale)),
  );

  expect(texts).toEqual(expectedTexts);
});

test('the remaining distance follows the unit setting', () => {
  expect(formatUrgency(getStatus({ dueKm: 1161 }), createLocalization('en-US', 'mi'))).toBe(
    'in 100\u00a0mi',
  );
});
