import { getSaleCurrency } from '../bikes/getSaleCurrency';
import { joinParts } from '../text';

const DESCRIBERS = {
  purchase: (bike, { t }) => ({
    title: t('timeline.types.purchase'),
    details: [bike.seller],
    amount: bike.purchasePrice,
  }),
  service: (service, { t, formatters }) => ({
    title: t('timeline.serviceTitle', { type: t(`common.serviceTypes.${service.type}`) }),
    details: [
      service.odometerKm !== null && formatters.formatDistance(service.odometerKm),
      service.workshop,
    ],
    amount: service.cost,
  }),
  document: (document, { t }) => ({
    title: document.title || t('timeline.types.document'),
    details: [t(`common.documentCategories.${document.category}`), document.vendor],
    amount: document.amount,
  }),
  incident: (incident, { t }) => ({
    title: t(`common.incidentKinds.${incident.kind}`),
    details: [incident.place],
    amount: null,
  }),
  reminder: (reminder, { t }) => ({
    title: reminder.title || t('timeline.types.reminder'),
    details: [t('timeline.reminderDone')],
    amount: null,
  }),
  sale: (bike, { t }) => ({
    title: t('timeline.types.sale'),
    details: [],
    amount: bike.salePrice,
    currency: getSaleCurrency(bike),
  }),
};

/** Returns the plain texts `{ title, detail, amountText }`. The last two may be empty. */
export function describeTimelineEntry({ type, record }, { t, formatters, bike }) {
  const { title, details, amount, currency } = DESCRIBERS[type](record, { t, formatters });
  const amountCurrency = currency ?? record.currency ?? bike.currency;
  return {
    title,
    detail: joinParts(details),
    amountText: amount === null ? '' : formatters.formatMoney(amount, amountCurrency),
  };
}
