import { sortNewestFirst } from '../../history/odometer';
import { formatTotals, getServiceCurrency, sumServiceCosts } from '../../history/serviceCosts';
import { formatDue, formatRepeat } from '../../reminders/reminderTexts';
import { compareStrings } from '../../text';

// A titled column takes the remaining width, and its cells are `{ title, detail }`.
const COLUMNS = {
  date: { widthPx: 92 },
  state: { widthPx: 92 },
  category: { widthPx: 92 },
  due: { widthPx: 220 },
  odometer: { widthPx: 92, isNumeric: true },
  cost: { widthPx: 110, isNumeric: true },
  amount: { widthPx: 110, isNumeric: true },
  service: { isTitled: true },
  document: { isTitled: true },
  reminder: { isTitled: true },
};

function buildTableSection({ key, columnKeys, rows, total }, t) {
  if (rows.length === 0) return null;
  const columns = columnKeys.map((columnKey) => ({
    ...COLUMNS[columnKey],
    label: t(`reports.columns.${columnKey}`),
  }));
  return { type: 'table', title: t(`reports.sections.${key}`), columns, rows, total };
}

export function buildServiceSection({ bike, services }, { t, formatters }) {
  const { formatDate, formatDistance, formatMoney } = formatters;
  const rows = sortNewestFirst(services).map((service) => ({
    cells: [
      formatDate(service.date),
      { title: t(`common.serviceTypes.${service.type}`), detail: service.workshop },
      service.odometerKm !== null && formatDistance(service.odometerKm),
      service.cost !== null && formatMoney(service.cost, getServiceCurrency(service, bike)),
    ],
    note: service.notes,
  }));
  const totals = sumServiceCosts(services, bike);
  const total =
    totals.length > 0
      ? { label: t('reports.total'), value: formatTotals(totals, formatMoney) }
      : null;
  return buildTableSection(
    { key: 'services', columnKeys: ['date', 'service', 'odometer', 'cost'], rows, total },
    t,
  );
}

// Newest first, undated last.
const compareDocuments = (left, right) => compareStrings(right.date ?? '', left.date ?? '');

export function buildDocumentSection({ bike, documents }, { t, formatters }) {
  const rows = [...documents].sort(compareDocuments).map((document) => {
    const category = t(`common.documentCategories.${document.category}`);
    const currency = document.currency ?? bike.currency;
    return {
      cells: [
        document.date && formatters.formatDate(document.date),
        { title: document.title || category, detail: document.vendor },
        category,
        document.amount !== null && formatters.formatMoney(document.amount, currency),
      ],
      note: document.notes,
    };
  });
  return buildTableSection(
    { key: 'documents', columnKeys: ['date', 'document', 'category', 'amount'], rows },
    t,
  );
}

const compareReminders = (left, right) =>
  Number(left.state === 'done') - Number(right.state === 'done') ||
  Number(left.dueDate === null) - Number(right.dueDate === null) ||
  compareStrings(left.dueDate, right.dueDate);

export function buildReminderSection({ reminders }, context) {
  const { t } = context;
  const rows = [...reminders].sort(compareReminders).map((reminder) => ({
    cells: [
      t(`reports.states.${reminder.state}`),
      { title: reminder.title, detail: formatRepeat(reminder, context) },
      formatDue(reminder, context),
    ],
  }));
  return buildTableSection({ key: 'reminders', columnKeys: ['state', 'reminder', 'due'], rows }, t);
}
