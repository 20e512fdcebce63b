import { putWithOdometer } from '../../../storage/odometer';
import { completeReminder } from '../../../storage/reminderCompletion';
import { createFilledApp, exportText, importContent } from '../../support/storeSteps';

test('merging an earlier backup does not restore a reading that was entered again', async () => {
  const app = await createFilledApp();
  const backup = await exportText(app);
  const correction = { id: 'correction', bikeId: 'commuter', date: '2026-03-01', odometerKm: 160 };
  await app.store.runTransaction((transaction) =>
    putWithOdometer(transaction, 'readings', correction),
  );

  await importContent(app, backup, 'merge');

  expect(await app.store.getAll('readings')).toMatchObject([{ odometerKm: 160 }]);
});

test('a repeating reminder that two devices completed has one repeat after merging', async () => {
  async function createAppWithRepeat() {
    const app = await createFilledApp();
    await app.store.runTransaction(async (transaction) => {
      await transaction.update('reminders', 'pads', { repeatMonths: 12 });
      await completeReminder(transaction, { reminderId: 'pads' });
    });
    return app;
  }
  const backup = await exportText(await createAppWithRepeat());
  const app = await createAppWithRepeat();

  await importContent(app, backup, 'merge');

  expect(await app.store.getAll('reminders')).toMatchObject([{ state: 'done' }, { state: 'open' }]);
});
