const RADHAUS = 'Radhaus am Markt';
const SPEICHENWERK = 'Speichenwerk';

// Per bike: id suffix, day offset, type, odometer in km, cost, workshop.
const SERVICE_ROWS = {
  commuter: [
    ['first-inspection', -960, 'inspection', 240, 0, RADHAUS],
    ['puncture', -850, 'repair', 690, 24.5, SPEICHENWERK],
    ['wheel', -770, 'repair', 980, 54.5, RADHAUS],
    ['second-inspection', -655, 'inspection', 1250, 79, RADHAUS],
    ['brakes', -440, 'brakes', 1940, 52, SPEICHENWERK],
    ['inspection', -296, 'inspection', 2310, 89, RADHAUS],
    ['tyres', -219, 'tyres', 2760, 64.4, null],
    ['chain', -57, 'chain', 3900, 48.9, RADHAUS],
  ],
  gravel: [
    ['tyres', -420, 'tyres', 520, 96, null],
    ['inspection', -344, 'inspection', 760, 69, SPEICHENWERK],
    ['hanger', -160, 'repair', 1410, 85, 'Velowerkstatt am Pass'],
  ],
  tourer: [
    ['first-inspection', -4290, 'inspection', 600, 45, RADHAUS],
    ['first-chain', -3850, 'chain', 4100, 32, null],
    ['first-tyres', -3480, 'tyres', 7300, 71.8, null],
    ['second-inspection', -3150, 'inspection', 9800, 119, RADHAUS],
    ['first-brakes', -2760, 'brakes', 12_400, 38, SPEICHENWERK],
    ['second-chain', -2400, 'chain', 14_900, 94.5, SPEICHENWERK],
    ['wheel', -2050, 'repair', 17_200, 168, RADHAUS],
    ['second-tyres', -1680, 'tyres', 19_000, 83.8, null],
    ['second-brakes', -1300, 'brakes', 20_700, 44, SPEICHENWERK],
    ['last-inspection', -670, 'inspection', 21_850, 75, RADHAUS],
  ],
};

const listFurtherFields = (localize) => ({
  'commuter-first-inspection': {
    notes: localize('Included in the purchase', 'Im Kaufpreis enthalten'),
  },
  'commuter-puncture': { notes: localize('Rear tube replaced', 'Schlauch hinten ersetzt') },
  'commuter-wheel': { notes: localize('Rear wheel trued', 'Hinterrad zentriert') },
  'commuter-brakes': { notes: localize('New pads, front and rear', 'Beläge vorn und hinten neu') },
  'commuter-inspection': { documentId: 'commuter-inspection-invoice' },
  'commuter-chain': { documentId: 'commuter-chain-receipt' },
  'gravel-tyres': { notes: localize('Set up tubeless, 45 mm', 'Auf Tubeless umgebaut, 45 mm') },
  'gravel-hanger': {
    currency: 'CHF',
    notes: localize('Derailleur hanger replaced on tour', 'Schaltauge unterwegs ersetzt'),
  },
  'tourer-second-chain': { notes: localize('With cassette', 'Mit Kassette') },
  'tourer-wheel': { notes: localize('New rear rim', 'Neue Felge hinten') },
});

// Bike id, day offset, odometer in km.
const READING_ROWS = [
  ['commuter', -130, 3420],
  ['commuter', -4, 4210],
  ['gravel', -21, 1860],
  ['tourer', -640, 21_900],
];

export async function seedHistory({ transaction, localize, getDate }) {
  const furtherFields = listFurtherFields(localize);
  for (const [bikeId, dayOffset, odometerKm] of READING_ROWS) {
    const id = `${bikeId}-reading-${odometerKm}`;
    await transaction.put('readings', { id, bikeId, date: getDate(dayOffset), odometerKm });
    await transaction.update('bikes', bikeId, { odometerKm });
  }
  for (const [bikeId, rows] of Object.entries(SERVICE_ROWS)) {
    for (const [idSuffix, dayOffset, type, odometerKm, cost, workshop] of rows) {
      const id = `${bikeId}-${idSuffix}`;
      const fields = { id, bikeId, date: getDate(dayOffset), type, odometerKm, cost, workshop };
      await transaction.put('services', { ...fields, currency: 'EUR', ...furtherFields[id] });
    }
  }
}
