import fc from 'fast-check';
import { addDays, getToday } from '../../../domain/dates';
import { StorageFullError } from '../../../domain/errors';
import { getDistanceSince } from '../../../domain/history/odometer';
import { putWithOdometer, removeWithOdometer } from '../../../storage/odometer';
import { buildBike } from '../../support/buildBike';
import { createTestStore } from '../../support/createTestStore';
import { buildReading, buildService } from '../../support/historyBuilders';

async function openBike(bikeFields) {
  const { store, disk } = await createTestStore();
  await store.runTransaction((transaction) => transaction.restore('bikes', buildBike(bikeFields)));
  return {
    store,
    disk,
    putRecord: (type, record) =>
      store.runTransaction((transaction) => putWithOdometer(transaction, type, record)),
    removeRecord: (type, record) =>
      store.runTransaction((transaction) => removeWithOdometer(transaction, type, record)),
    getOdometerKm: async () => (await store.getAll('bikes'))[0].odometerKm,
  };
}

test('the reading with the latest date sets the odometer, whichever was entered last', async () => {
  const { putRecord, getOdometerKm } = await openBike();
  await putRecord('readings', buildReading('2026-06-01', 2000));
  await putRecord('services', buildService({ date: '2026-03-01', odometerKm: 900 }));

  expect(await getOdometerKm()).toBe(2000);
});

test('a later, lower reading sets the odometer, as after a replaced display', async () => {
  const { putRecord, getOdometerKm } = await openBike();
  await putRecord('readings', buildReading('2026-06-01', 2000));
  await putRecord('readings', buildReading('2026-07-01', 0));

  expect(await getOdometerKm()).toBe(0);
});

test('clearing a service entry’s reading returns to the previous one', async () => {
  const { putRecord, getOdometerKm } = await openBike();
  await putRecord('readings', buildReading('2026-01-01', 500));
  await putRecord('services', buildService({ odometerKm: 900 }));
  await putRecord('services', buildService({ odometerKm: null }));

  expect(await getOdometerKm()).toBe(500);
});

test('a second standalone reading on one day replaces the first', async () => {
  const { store, putRecord } = await openBike();
  await putRecord('readings', buildReading('2026-06-01', 42_100));
  await putRecord('readings', buildReading('2026-06-01', 4210));

  expect(await store.getAll('readings')).toMatchObject([{ odometerKm: 4210 }]);
});

test('on a full disk neither the reading nor the odometer changes', async () => {
  const { store, disk, putRecord, getOdometerKm } = await openBike();
  disk.freeBytes = 0;

  await expect(putRecord('readings', buildReading('2026-06-01', 2000))).rejects.toThrow(
    StorageFullError,
  );
  expect([await store.getAll('readings'), await getOdometerKm()]).toEqual([[], null]);
});

test('after any saves and deletions the odometer is the highest reading of the latest day', () => {
  const operation = fc.record({
    isRemoval: fc.boolean(),
    type: fc.constantFrom('services', 'readings'),
    fields: fc.record({
      id: fc.constantFrom('first', 'second', 'third'),
      date: fc.nat(3).map((dayCount) => addDays('2026-03-01', dayCount)),
      odometerKm: fc.nat(5000),
    }),
  });
  const property = fc.asyncProperty(fc.array(operation), async (operations) => {
    const { store, putRecord, removeRecord, getOdometerKm } = await openBike();
    for (const { isRemoval, type, fields } of operations) {
      await (isRemoval ? removeRecord : putRecord)(type, buildService(fields));
    }

    const records = [...(await store.getAll('services')), ...(await store.getAll('readings'))];
    const latestValues = records
      .filter((record) => records.every((other) => other.date <= record.date))
      .map((record) => record.odometerKm);
    expect(await getOdometerKm()).toBe(records.length > 0 ? Math.max(...latestValues) : null);
  });
  return fc.assert(property, { numRuns: 50 });
});

describe('an imported odometer without a reading', () => {
  const openImportedBike = () => openBike({ odometerKm: 5000, updatedAt: '2025-06-01T12:00:00Z' });

  test.each(['2024-01-01', '2025-12-01'])('is not wound back by a service of %s', async (date) => {
    const { putRecord, getOdometerKm } = await openImportedBike();
    await putRecord('services', buildService({ date, odometerKm: 900 }));

    expect(await getOdometerKm()).toBe(5000);
  });

  test('outlasts the deletion of a service entry', async () => {
    const { putRecord, removeRecord, getOdometerKm } = await openImportedBike();
    await removeRecord('services', await putRecord('services', buildService({ odometerKm: 900 })));

    expect(await getOdometerKm()).toBe(5000);
  });

  test('is replaced by a higher reading of any date', async () => {
    const { putRecord, getOdometerKm } = await openImportedBike();
    await putRecord('services', buildService({ date: '2025-05-20', odometerKm: 5500 }));
    await putRecord('services', buildService({ id: 'older', date: '2024-01-01', odometerKm: 900 }));

    expect(await getOdometerKm()).toBe(5500);
  });

  test('is corrected by a lower reading of today', async () => {
    const { putRecord, getOdometerKm } = await openImportedBike();
    await putRecord('readings', buildReading(getToday(), 500));

    expect(await getOdometerKm()).toBe(500);
  });

  test.each([500, 55_000])(
    'returns when the mistyped reading %d is deleted',
    async (odometerKm) => {
      const { putRecord, removeRecord, getOdometerKm } = await openImportedBike();
      await removeRecord(
        'readings',
        await putRecord('readings', buildReading(getToday(), odometerKm)),
      );

      expect(await getOdometerKm()).toBe(5000);
    },
  );
});

test.each([
  [3900, 4210, 310],
  [4210, 4210, 0],
  [null, 4210, null],
  [0, null, null],
  [3900, 120, null],
])(
  'the distance since a service at %p km with the bike at %p km is %p',
  (serviceKm, bikeKm, expectedKm) => {
    expect(getDistanceSince({ odometerKm: serviceKm }, { odometerKm: bikeKm })).toBe(expectedKm);
  },
);
