export async function seedParking({ transaction, localize, getInstant }) {
  await transaction.put('parking', {
    bikeId: 'commuter',
    lat: 48.14134,
    lng: 11.55962,
    accuracyM: 8,
    note: localize(
      'Racks at the north entrance, upper deck',
      'Ständer am Nordeingang, obere Reihe',
    ),
    savedAt: getInstant(-2 / 24),
  });
  await transaction.put('parking', {
    bikeId: 'gravel',
    note: localize('Cellar, storeroom 14', 'Keller, Abteil 14'),
    savedAt: getInstant(-5),
  });
}
