export async function seedReminders({ transaction, localize, getDate, getInstant }) {
  const reminders = [
    {
      id: 'reminder-brake-pads',
      bikeId: 'commuter',
      title: localize('Brake pads', 'Bremsbeläge'),
      serviceType: 'brakes',
      dueDate: getDate(-3),
      repeatMonths: 6,
    },
    {
      id: 'reminder-inspection',
      bikeId: 'gravel',
      title: localize('Inspection', 'Inspektion'),
      serviceType: 'inspection',
      dueDate: getDate(21),
      repeatMonths: 12,
    },
    {
      id: 'reminder-chain',
      bikeId: 'commuter',
      title: localize('Chain', 'Kette'),
      serviceType: 'chain',
      dueKm: 5900,
      repeatKm: 2000,
      repeatsFromCompletion: true,
    },
    {
      id: 'reminder-lights',
      bikeId: 'commuter',
      title: localize('Replace the rear light', 'Rücklicht tauschen'),
      dueDate: getDate(-90),
      state: 'done',
      doneAt: getInstant(-92),
    },
  ];
  for (const reminder of reminders) {
    await transaction.put('reminders', { state: 'open', notify: false, leadDays: 3, ...reminder });
  }
}
