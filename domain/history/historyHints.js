// Plausibility hints. Each is `{ code, reading? }` or null, and none blocks saving.

// Readings entered in miles can differ by a rounding error that no screen shows.
const TOLERANCE_KM = 0.05;

function getOdometerHint({ date, odometerKm }, otherReadings) {
  if (date === null || odometerKm === null) return null;
  const higherReading = otherReadings.find(
    (reading) => reading.date <= date && reading.odometerKm > odometerKm + TOLERANCE_KM,
  );
  if (higherReading) return { code: 'lowerThanEarlier', reading: higherReading };

  const lowerReading = otherReadings.findLast(
    (reading) => reading.date > date && reading.odometerKm < odometerKm - TOLERANCE_KM,
  );
  return lowerReading ? { code: 'higherThanLater', reading: lowerReading } : null;
}

/** Checks the `values` of a service entry or reading. `otherReadings` are sorted newest first. */
export function getHistoryHints(values, { today, otherReadings }) {
  return {
    date: values.date !== null && values.date > today ? { code: 'futureDate' } : null,
    odometerKm: getOdometerHint(values, otherReadings),
    cost: values.cost < 0 ? { code: 'negativeCost' } : null,
  };
}
