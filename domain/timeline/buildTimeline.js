import { toCalendarDate } from '../dates';
import { compareStrings } from '../text';

function createEntry(type, record, date) {
  return { key: `${type}-${record.id}`, type, date, record };
}

function listPurchaseEntries(bike) {
  const isRecorded = bike.purchaseDate !== null || bike.purchasePrice !== null || bike.seller;
  return isRecorded ? [createEntry('purchase', bike, bike.purchaseDate)] : [];
}

const listSaleEntries = (bike) =>
  bike.status === 'sold' ? [createEntry('sale', bike, bike.saleDate)] : [];

const listIncidentEntries = (incidents) =>
  [...incidents]
    .sort((left, right) => Date.parse(left.occurredAt) - Date.parse(right.occurredAt))
    .map((incident) => createEntry('incident', incident, toCalendarDate(incident.occurredAt)));

const listReminderEntries = (reminders) =>
  reminders
    .filter((reminder) => reminder.state === 'done')
    .map((reminder) =>
      createEntry('reminder', reminder, reminder.doneAt && toCalendarDate(reminder.doneAt)),
    );

/**
 * Returns the `{ key, type, date, record }` entries of one bike, oldest first. Undated entries have
 * a null `date` and come last. The `record` of a purchase or sale is the bike.
 */
export function buildTimeline({ bike, services, documents, incidents, reminders }) {
  // The sort is stable, so this is also the order within one day.
  const entries = [
    ...listPurchaseEntries(bike),
    ...listIncidentEntries(incidents),
    ...services.map((service) => createEntry('service', service, service.date)),
    ...documents.map((document) => createEntry('document', document, document.date)),
    ...listReminderEntries(reminders),
    ...listSaleEntries(bike),
  ];
  const datedEntries = entries
    .filter((entry) => entry.date !== null)
    .sort((left, right) => compareStrings(left.date, right.date));
  return [...datedEntries, ...entries.filter((entry) => entry.date === null)];
}
