import { extractField } from '../../support/extractFromText';

const extractVendor = (rows) => extractField('vendor', rows.join('\n'))[0]?.value;

test.each([
  [
    'at the top of a till receipt',
    'Radhaus Nord',
    ['Radhaus Nord', 'Kirchweg 12', '26122 Oldenburg'],
  ],
  ['below the title', 'Fenwick Velo', ['TAX INVOICE', 'Fenwick Velo', '12 Mill Road']],
  ['without ornament and letter spacing', 'SPEICHE GmbH', ['*** S P E I C H E GmbH ***']],
  ['without its registration number', 'KAYUH SDN BHD', ['KAYUH SDN BHD (728515-M)']],
  [
    'with its whole legal form',
    'Kettenblatt GmbH & Co. KG',
    ['Kettenblatt GmbH & Co. KG, Kirchweg 12'],
  ],
  ['with a misread legal form repaired', 'Kettenblatt GmbH', ['Kettenblatt GnbH']],
  [
    'wrapped over two rows',
    'MARLOW FINCH & DAUGHTERS',
    ['MARLOW FINCH &', 'DAUGHTERS', '12 Mill Road'],
  ],
  [
    'with its legal form on the next row',
    'KAYUH BASIKAL CO. (M) SDN BHD',
    ['KAYUH BASIKAL', 'CO. (M) SDN BHD', 'Jalan Ria 25'],
  ],
  [
    'in the footer, not the bicycle that it sold',
    'Velo Brückner',
    [
      'E-Bike Velmora      3.767,20',
      'E-Bike Velmora',
      'Rahmen-Nr. YY94161858',
      '',
      '',
      '',
      'Velo Brückner',
      'Kirchweg 12',
    ],
  ],
  ['in a greeting', 'Juniper Flats', ['Welcome to Juniper Flats!', 'Tube      7.99']],
  [
    'in a return address, above a customer that is a company',
    'Velo Brückner',
    [
      'Velo Brückner · Kirchweg 12 · 26122 Oldenburg',
      'Planbüro Ostertag GmbH',
      'Lindenallee 4',
      '04103 Leipzig',
    ],
  ],
  [
    'beside the customer',
    'Sprocket & Pine',
    ['Bill to                    From', 'Brightwater Studio LLC     Sprocket & Pine'],
  ],
  [
    'in the footer, not the bank',
    'Tretlager OHG',
    [
      'Rechnungsadresse',
      'Jana Weidlich',
      'Lindenallee 4',
      '',
      'Summe      12,00',
      '',
      '',
      '',
      'Hansebank AG        Tretlager OHG',
      'BIC HANSDEFF        www.tretlager.de',
    ],
  ],
  [
    'in a private contract of sale',
    'Tobias Krahl',
    ['Kaufvertrag', 'Käufer: Jana Weidlich', 'Verkäufer: Tobias Krahl'],
  ],
  [
    'on a marketplace invoice',
    'Freilauf Nord',
    ['Marktplatz Europa GmbH', '', 'Verkauft von Freilauf Nord'],
  ],
  [
    'below its label and its numbers',
    'Lieferant GmbH',
    [
      'Käufer:',
      'Kunden AG',
      '',
      'Verkäufer:',
      'Nummer      : 549910',
      'Globale Nummer: 4000001123452',
      'Lieferant GmbH',
    ],
  ],
])('finds the seller %s', (_title, expected, rows) => {
  expect(extractVendor(rows)).toBe(expected);
});

test('suggests no seller from labels and figures alone', () => {
  expect(extractVendor(['Rechnung', 'Datum 04.01.2027', 'Summe      12,00'])).toBeUndefined();
});
