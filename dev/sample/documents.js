import { saveDocument } from '../../services/documents.service';
import { createPageLayouts } from './paper/createPageLayouts';
import { drawPaper } from './paper/drawPaper';
import { typesetPdf } from './paper/typesetPdf';

const RADHAUS = {
  name: 'Radhaus am Markt',
  address: 'Marktplatz 7, 80331 München',
  color: '#B3401F',
};
const SPEICHENWERK = {
  name: 'Speichenwerk',
  address: 'Am Gleisbogen 21, 81671 München',
  color: '#1C6B4A',
};
const NORDRAD = {
  name: 'Nordrad Versicherung',
  address: 'Deichkontor 3, 20457 Hamburg',
  color: '#1B4F9C',
};

const listInvoicesAndReceipts = ({ localize, layOutInvoice, layOutReceipt }) => ({
  'commuter-invoice': {
    bikeId: 'commuter',
    category: 'invoice',
    title: localize('Purchase invoice', 'Kaufrechnung'),
    notes: localize('The original is in the blue binder.', 'Das Original liegt im blauen Ordner.'),
    ...layOutInvoice({
      business: RADHAUS,
      number: 'R-10482',
      dayOffset: -1030,
      items: [
        [
          'Gazelle Ultimate C380',
          3299,
          localize('E-bike, 57 cm, mustard yellow', 'E-Bike, 57 cm, senfgelb'),
          `${localize('Frame number', 'Rahmennummer')}: GZ61204733`,
          `${localize('Battery serial', 'Akkunummer')}: PT625-0448-2217`,
          localize('First inspection included', 'Erstinspektion inklusive'),
        ],
      ],
    }),
  },
  'commuter-inspection-invoice': {
    bikeId: 'commuter',
    category: 'invoice',
    title: localize('Annual inspection', 'Jahresinspektion'),
    ...layOutInvoice({
      business: RADHAUS,
      number: 'R-13907',
      dayOffset: -296,
      items: [
        [localize('E-bike inspection', 'Inspektion E-Bike'), 69],
        [localize('Motor software update', 'Software-Update Motor'), 12],
        [localize('Rear light cable', 'Rücklichtkabel'), 8],
      ],
    }),
  },
  'commuter-chain-receipt': {
    bikeId: 'commuter',
    category: 'receipt',
    title: localize('New chain', 'Neue Kette'),
    ...layOutReceipt({
      business: RADHAUS,
      number: '5531',
      dayOffset: -57,
      items: [
        [localize('E-bike chain', 'Fahrradkette E-Bike'), 32.9],
        [localize('Fitting', 'Montage'), 16],
      ],
    }),
  },
  'gravel-invoice': {
    bikeId: 'gravel',
    category: 'invoice',
    title: localize('Grizl invoice', 'Rechnung Grizl'),
    ...layOutInvoice({
      business: SPEICHENWERK,
      number: 'SW-2291',
      dayOffset: -600,
      items: [
        [
          'Canyon Grizl 7',
          1899,
          localize('Size M, sky blue', 'Größe M, himmelblau'),
          `${localize('Frame number', 'Rahmennummer')}: R095C21A0418`,
          localize('With chainstay protector', 'Mit Kettenstrebenschutz'),
        ],
      ],
    }),
  },
  'gravel-bags-receipt': {
    bikeId: 'gravel',
    category: 'receipt',
    title: localize('Touring bags', 'Packtaschen'),
    ...layOutReceipt({
      business: SPEICHENWERK,
      number: '8804',
      dayOffset: -175,
      items: [
        [localize('Saddle bag 11 l', 'Satteltasche 11 l'), 79.95],
        [localize('Top tube bag', 'Oberrohrtasche'), 34.95],
        [localize('Chain oil 50 ml', 'Kettenöl 50 ml'), 7.5],
      ],
    }),
  },
});

const listContracts = ({ localize, layOutLetter }) => ({
  'commuter-policy': {
    bikeId: 'commuter',
    category: 'insurance',
    title: localize('Insurance policy', 'Versicherungsschein'),
    amount: 119,
    ...layOutLetter({
      business: NORDRAD,
      title: localize('Policy schedule', 'Versicherungsschein'),
      number: 'NR-4471-2093',
      dayOffset: -298,
      bodies: [
        [
          ['heading', localize('Insured bike', 'Versichertes Rad')],
          ['item', localize('Model', 'Modell'), 'Gazelle Ultimate C380'],
          ['line', localize('Frame number', 'Rahmennummer'), 'GZ61204733'],
          ['heading', localize('Premium', 'Beitrag')],
          ['item', localize('Payment', 'Zahlweise'), localize('yearly', 'jährlich')],
          ['total', localize('Total', 'Gesamtbetrag'), localize('119.00 EUR', '119,00 EUR')],
        ],
        [
          ['title', localize('Scope of cover', 'Leistungsumfang')],
          ['paragraph', localize('Theft of the bike or its parts', 'Diebstahl und Teilediebstahl')],
          ['item', localize('Vandalism', 'Vandalismus')],
          ['item', localize('Accident damage', 'Unfall- und Sturzschäden')],
          ['item', localize('Battery and electronics', 'Akku und Elektronik')],
        ],
      ],
    }),
  },
  'commuter-warranty': {
    bikeId: 'commuter',
    category: 'warranty',
    title: localize('Battery warranty', 'Akku-Garantie'),
    ...layOutLetter({
      business: RADHAUS,
      title: localize('Warranty card', 'Garantiekarte'),
      number: 'G-10482',
      dayOffset: -1028,
      bodies: [
        [
          ['heading', localize('Battery', 'Akku')],
          ['item', localize('Battery serial', 'Akkunummer'), 'PT625-0448-2217'],
          ['line', localize('Capacity', 'Kapazität'), '625 Wh'],
          ['line', localize('Term', 'Laufzeit'), localize('48 months', '48 Monate')],
        ],
      ],
    }),
  },
  'tourer-sale-contract': {
    bikeId: 'tourer',
    category: 'other',
    title: localize('Sale contract', 'Kaufvertrag'),
    amount: 520,
    ...layOutLetter({
      business: SPEICHENWERK,
      title: localize('Purchase of a used bike', 'Ankauf Gebrauchtrad'),
      number: 'A-0317',
      dayOffset: -640,
      bodies: [
        [
          ['heading', localize('Bike', 'Fahrrad')],
          ['item', localize('Model', 'Modell'), 'Koga WorldTraveller'],
          ['line', localize('Frame number', 'Rahmennummer'), 'KG1408822'],
          ['total', localize('Total', 'Gesamtbetrag'), localize('520.00 EUR', '520,00 EUR')],
        ],
      ],
    }),
  },
});

function describeManual({ localize, getDate }) {
  const title = localize('Display quick guide', 'Kurzanleitung Display');
  const layOutPage = ([heading, firstLine, ...otherLines]) => ({
    rows: [
      ['letterhead', title],
      ['title', heading],
      ['paragraph', firstLine],
      ...otherLines.map((line) => ['line', line]),
    ],
  });
  const sections = [
    localize(
      [
        'Buttons',
        'The top button switches the display on and off.',
        'Plus and minus change the assistance level.',
        'Holding plus switches the lights.',
      ],
      [
        'Tasten',
        'Die obere Taste schaltet das Display ein und aus.',
        'Plus und Minus wechseln die Unterstützungsstufe.',
        'Langes Drücken auf Plus schaltet das Licht.',
      ],
    ),
    localize(
      [
        'Readouts',
        'The arrow button steps through range, trip and odometer.',
        'Each bar stands for a fifth of the charge.',
      ],
      [
        'Anzeigen',
        'Die Pfeiltaste zeigt Reichweite, Strecke und Tachostand.',
        'Jeder Balken steht für ein Fünftel der Ladung.',
      ],
    ),
    localize(
      [
        'Settings',
        'Holding the arrow button opens the menu.',
        'It sets the clock, the language and the unit.',
      ],
      [
        'Einstellungen',
        'Langes Drücken der Pfeiltaste öffnet das Menü.',
        'Dort stehen Uhrzeit, Sprache und Einheit.',
      ],
    ),
  ];
  return {
    bikeId: 'commuter',
    category: 'manual',
    title,
    date: getDate(-1029),
    isPdf: true,
    pages: sections.map(layOutPage),
  };
}

const createDrafts = (pages, isPdf) =>
  isPdf
    ? [{ uri: typesetPdf(pages), mimeType: 'application/pdf' }]
    : pages.map((page) => ({ uri: drawPaper(page), mimeType: 'image/jpeg' }));

const joinPageTexts = (pages) =>
  pages.flatMap(({ rows }) => rows.map(([, ...texts]) => texts.join(' '))).join('\n');

export async function seedDocuments({ transaction, localize, getDate }) {
  const context = { localize, getDate, ...createPageLayouts({ localize, getDate }) };
  const documentsById = {
    ...listInvoicesAndReceipts(context),
    ...listContracts(context),
    'commuter-manual': describeManual(context),
  };
  for (const [documentId, { pages, isPdf, ...values }] of Object.entries(documentsById)) {
    await saveDocument(transaction, {
      documentId,
      values: { ...values, currency: 'EUR' },
      pages: createDrafts(pages, isPdf),
      ocrText: joinPageTexts(pages),
    });
  }
}
