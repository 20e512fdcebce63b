export async function seedIncidents({ transaction, localize, getDate }) {
  const photos = await transaction.getByBike('photos', 'commuter');
  await transaction.put('incidents', {
    id: 'commuter-mudguard',
    bikeId: 'commuter',
    kind: 'damage',
    occurredAt: `${getDate(-200)}T17:40:00`,
    place: localize('Bike racks at the main station', 'Fahrradständer am Hauptbahnhof'),
    description: localize(
      'The bike was knocked over while it was parked. The mudguard is bent and rubs against the tyre.',
      'Das abgestellte Rad wurde umgestoßen. Das Schutzblech ist verbogen und schleift am Reifen.',
    ),
    photoIds: photos
      .filter((photo) => ['side', 'frameNumber', 'damage'].includes(photo.subject))
      .map((photo) => photo.id),
  });
}
