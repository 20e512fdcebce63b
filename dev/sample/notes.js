// The phone numbers are from ranges that Germany reserves for fiction.
export async function seedNotes({ transaction, localize, getDate }) {
  const notes = [
    {
      id: 'note-insurance',
      bikeId: 'commuter',
      kind: 'insurance',
      fields: {
        insurer: 'Nordrad Versicherung',
        policyNumber: 'NR-4471-2093',
        phone: '040 66969 210',
        sumInsured: localize('€3,299', '3.299 €'),
        premium: localize('€119 a year', '119 € im Jahr'),
        startDate: getDate(-1028),
      },
      validUntil: getDate(67),
    },
    {
      id: 'note-workshop',
      bikeId: 'commuter',
      kind: 'contact',
      fields: {
        name: 'Radhaus am Markt',
        role: localize('Dealer and workshop', 'Händler und Werkstatt'),
        phone: '089 99998 140',
        email: 'werkstatt@radhaus.example',
      },
    },
    {
      id: 'note-assistance',
      bikeId: 'commuter',
      kind: 'assistance',
      fields: { provider: 'Speichenhilfe', contractNumber: 'SH 880 412', phone: '030 23125 777' },
      validUntil: getDate(19),
    },
    {
      id: 'note-club',
      bikeId: 'gravel',
      kind: 'membership',
      fields: {
        organisation: 'Schotterfreunde Isartal',
        memberNumber: '2025-0318',
        fee: localize('€48 a year', '48 € im Jahr'),
        startDate: getDate(-560),
      },
      validUntil: getDate(170),
    },
  ];
  for (const note of notes) await transaction.put('notes', note);
}
