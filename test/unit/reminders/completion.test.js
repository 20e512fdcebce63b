import fc from 'fast-check';
import { addDays, addMonths, toCalendarDate } from '../../../domain/dates';
import { listMatchingReminders } from '../../../domain/reminders/listMatchingReminders';
import { applyReminderValues } from '../../../domain/reminders/reminderForm';
import { buildNextReminder } from '../../../domain/reminders/repeats';
import { completeReminder, reopenReminder } from '../../../storage/reminderCompletion';
import { buildBike } from '../../support/buildBike';
import { buildReminder } from '../../support/buildReminder';
import { saveGarage } from '../../support/completeGarage';
import { createTestStore } from '../../support/createTestStore';
import { buildService } from '../../support/historyBuilders';

describe('the next reminder', () => {
  const getNextReminder = (reminder) =>
    buildNextReminder(buildReminder(reminder), {
      completionDate: '2027-03-10',
      completionKm: 1200,
    });

  function listNextDates(reminder, count) {
    if (count === 0) return [];
    const nextReminder = getNextReminder(reminder);
    return [nextReminder.dueDate, ...listNextDates(nextReminder, count - 1)];
  }

  test('case 5: counts from the due distance', () => {
    expect(getNextReminder({ dueKm: 2000, repeatKm: 2000 }).dueKm).toBe(4000);
  });

  test('case 5: counts from the odometer if set to count from completion', () => {
    expect(
      getNextReminder({ dueKm: 2000, repeatKm: 2000, repeatsFromCompletion: true }).dueKm,
    ).toBe(3200);
  });

  test('counts from the completion date if set to count from completion', () => {
    const reminder = { dueDate: '2027-01-31', repeatMonths: 6, repeatsFromCompletion: true };

    expect(getNextReminder(reminder).dueDate).toBe('2027-09-10');
  });

  test('case 6: returns to the 31st after February', () => {
    expect(listNextDates({ dueDate: '2027-01-31', repeatMonths: 1 }, 2)).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  test('returns to the leap day after three common years', () => {
    expect(listNextDates({ dueDate: '2028-02-29', repeatMonths: 12 }, 4)).toEqual([
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  test('never drifts from the first due date', () => {
    const positiveCount = fc.integer({ min: 1, max: 24 });
    fc.assert(
      fc.property(fc.nat(1500), positiveCount, positiveCount, (dayOffset, repeatMonths, count) => {
        const dueDate = addDays('2027-01-01', dayOffset);

        expect(listNextDates({ dueDate, repeatMonths }, count).at(-1)).toBe(
          addMonths(dueDate, repeatMonths * count),
        );
      }),
    );
  });

  test('follows an edited due date instead of the earlier day of the month', () => {
    const februaryReminder = getNextReminder({ dueDate: '2027-01-31', repeatMonths: 1 });
    const editedReminder = applyReminderValues(februaryReminder, { dueDate: '2027-02-15' });

    expect(getNextReminder(editedReminder).dueDate).toBe('2027-03-15');
  });

  test('drops a due distance that does not repeat', () => {
    expect(
      getNextReminder({ dueDate: '2027-03-01', dueKm: 500, repeatMonths: 12 }).dueKm,
    ).toBeNull();
  });
});

describe('completing', () => {
  const completion = { reminderId: 'pads' };
  const repeatingFields = { dueKm: 2000, repeatKm: 2000, repeatsFromCompletion: true };

  async function runOnReminder(fields, applyChanges) {
    const { store, files } = await createTestStore();
    await saveGarage(
      { store, files },
      { bikes: [buildBike({ odometerKm: 1200 })], reminders: [buildReminder(fields)] },
    );
    await store.runTransaction(applyChanges);
    return store.getAll('reminders');
  }

  test('a single reminder leaves no open one', async () => {
    const reminders = await runOnReminder({ dueKm: 2000 }, (transaction) =>
      completeReminder(transaction, completion),
    );

    expect(reminders).toMatchObject([{ state: 'done', doneAt: expect.any(String) }]);
  });

  test('a repeating reminder twice creates one repeat', async () => {
    const reminders = await runOnReminder(repeatingFields, async (transaction) => {
      await completeReminder(transaction, completion);
      await completeReminder(transaction, completion);
    });

    expect(reminders).toMatchObject([{ state: 'done' }, { state: 'open', dueKm: 3200 }]);
  });

  test("through a service uses the service's date and reading", async () => {
    const service = { date: '2020-05-04', odometerKm: 900 };

    const [doneReminder, nextReminder] = await runOnReminder(repeatingFields, (transaction) =>
      completeReminder(transaction, { ...completion, service }),
    );

    expect([toCalendarDate(doneReminder.doneAt), nextReminder.dueKm]).toEqual(['2020-05-04', 2900]);
  });

  test('again leaves a repeat that is already done as it is', async () => {
    const reminders = await runOnReminder(repeatingFields, async (transaction) => {
      const { nextReminderId } = await completeReminder(transaction, completion);
      await completeReminder(transaction, { reminderId: nextReminderId });
      await transaction.update('reminders', 'pads', { state: 'open' });
      await completeReminder(transaction, completion);
    });

    expect(reminders).toMatchObject([
      { id: 'pads', state: 'done' },
      { id: 'pads:repeat-1', state: 'done' },
      { id: 'pads:repeat-2', state: 'open' },
    ]);
  });

  test('can be undone, repeat included', async () => {
    const reminders = await runOnReminder(repeatingFields, async (transaction) => {
      await reopenReminder(transaction, await completeReminder(transaction, completion));
    });

    expect(reminders).toMatchObject([{ id: 'pads', state: 'open', doneAt: null }]);
  });
});

describe('a service', () => {
  const today = '2027-01-08';

  function isMatch(reminderFields, serviceFields) {
    const service = buildService({ date: today, ...serviceFields });
    return listMatchingReminders([buildReminder(reminderFields)], service, today).length === 1;
  }

  test.each([
    [90, true],
    [91, false],
  ])('of %i days ago matches its reminder: %p', (dayCount, isMatchExpected) => {
    const service = { type: 'chain', date: addDays(today, -dayCount) };

    expect(isMatch({ serviceType: 'chain' }, service)).toBe(isMatchExpected);
  });

  test.each([
    [{ title: 'Spring visit', serviceType: 'inspection' }, { type: 'inspection' }],
    [{ title: 'CHAIN wax' }, { type: 'chain' }],
    [{ title: 'Bremsbeläge prüfen' }, { type: 'brakes' }],
    [{ title: 'Winterreifen' }, { type: 'tyres' }],
    [{ title: 'New tires' }, { type: 'tyres' }],
    [{ title: 'Hub oil' }, { type: 'other', notes: 'Changed the hub oil.' }],
  ])('matches %j when it is %j', (fields, service) => {
    expect(isMatch(fields, service)).toBe(true);
  });

  test.each([
    [{ title: 'Brake pads' }, { type: 'chain' }],
    [{ title: 'Wash the entire bike' }, { type: 'tyres' }],
    [{ title: 'Brake service', serviceType: 'brakes' }, { type: 'inspection' }],
    [{ title: 'Kettenwartung', serviceType: 'chain' }, { type: 'inspection' }],
    [{ title: 'Other lock' }, { type: 'other' }],
    [{ title: 'Oil' }, { type: 'repair', notes: 'New coil spring' }],
  ])('does not match %j when it is %j', (fields, service) => {
    expect(isMatch(fields, service)).toBe(false);
  });
});
