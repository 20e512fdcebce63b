/** Lists `{ key, step, isRecorded }` for the checklist. `step` is where the assistant asks for it. */
export function listIncidentFacts(incident) {
  const facts = [
    {
      key: 'timeWindow',
      step: 'time',
      isForTheft: true,
      value: incident.leftAt && incident.foundMissingAt,
    },
    { key: 'place', step: 'place', value: incident.place },
    { key: 'lock', step: 'place', isForTheft: true, value: incident.lock && incident.lockedTo },
    { key: 'description', step: 'description', value: incident.description },
    { key: 'policeRef', step: 'police', isForTheft: true, value: incident.policeRef },
    {
      key: 'contact',
      step: 'police',
      value: incident.ownerPhone || incident.ownerEmail || incident.ownerAddress,
    },
    { key: 'photos', step: 'photos', value: incident.photoIds.length },
  ];
  return facts
    .filter((fact) => !fact.isForTheft || incident.kind === 'theft')
    .map(({ key, step, value }) => ({ key, step, isRecorded: Boolean(value) }));
}
