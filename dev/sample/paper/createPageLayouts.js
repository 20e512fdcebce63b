import dayjs from 'dayjs';
import { sumAmounts } from '../../../domain/money';

const VAT_RATE = 0.19;

/**
 * Returns builders of the `{ vendor, date, amount, pages }` of sample documents. A business is
 * `{ name, address, color }`, and an item `[description, price, ...detailLines]`.
 */
export function createPageLayouts({ localize, getDate }) {
  const priceFormat = new Intl.NumberFormat(localize('en-GB', 'de-DE'), {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const formatDay = (dayOffset) =>
    dayjs(getDate(dayOffset)).format(localize('D MMMM YYYY', 'DD.MM.YYYY'));
  const sumItems = (items) => sumAmounts(items.map(([, price]) => price));

  const listHeaderRows = ({ business, title, number, dayOffset }) => [
    ['letterhead', business.name],
    ['detail', business.address],
    ['title', title],
    ['item', localize('Number', 'Nummer'), number],
    ['line', localize('Date', 'Datum'), formatDay(dayOffset)],
  ];

  function listPriceRows(items) {
    const total = sumItems(items);
    const netTotal = total / (1 + VAT_RATE);
    return [
      ['heading', localize('Description', 'Bezeichnung'), 'EUR'],
      ...items.flatMap(([description, price, ...detailLines]) => [
        ['item', description, priceFormat.format(price)],
        ...detailLines.map((detailLine) => ['detail', detailLine]),
      ]),
      ['paragraph', localize('Net', 'Netto'), priceFormat.format(netTotal)],
      ['line', localize('VAT 19%', 'MwSt. 19 %'), priceFormat.format(total - netTotal)],
      ['total', localize('Total', 'Gesamtbetrag'), `${priceFormat.format(total)} EUR`],
      ['paragraph', localize('Paid by card. Thank you!', 'Mit Karte bezahlt. Vielen Dank!')],
    ];
  }

  /** `bodies` holds the rows of each page. */
  function layOutLetter({ format = 'sheet', bodies, ...header }) {
    const { business, dayOffset } = header;
    const pages = bodies.map((rows, index) => ({
      format,
      color: format === 'sheet' ? business.color : undefined,
      rows: [...(index === 0 ? listHeaderRows(header) : [['letterhead', business.name]]), ...rows],
    }));
    return { vendor: business.name, date: getDate(dayOffset), pages };
  }

  const layOutInvoice = ({ items, ...header }) => ({
    amount: sumItems(items),
    ...layOutLetter({
      title: localize('Invoice', 'Rechnung'),
      bodies: [listPriceRows(items)],
      ...header,
    }),
  });

  const layOutReceipt = (receipt) =>
    layOutInvoice({ format: 'tillRoll', title: localize('Receipt', 'Kassenbon'), ...receipt });

  return { layOutLetter, layOutInvoice, layOutReceipt };
}
