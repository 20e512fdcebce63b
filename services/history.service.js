import { useMemo } from 'react';
import { memoizeByIdentity } from '../domain/collections';
import { listReadings, sortNewestFirst } from '../domain/history/odometer';
import { listWorkshops } from '../domain/history/serviceList';
import { putWithOdometer, removeWithOdometer } from '../storage/odometer';
import { saveDocument } from './documents.service';
import { createId, useBikeRecords, useRecord, useRecords, useTransaction } from './records.service';

const getSortedServices = memoizeByIdentity(sortNewestFirst);
const getWorkshops = memoizeByIdentity(listWorkshops);

/** The bike's service entries, newest first. */
export function useServices(bikeId) {
  const services = useBikeRecords('services', bikeId);
  return services && getSortedServices(services);
}

export const useService = (serviceId) => useRecord('services', serviceId);

/** The bike's standalone readings and the service entries that have one, newest first. */
export function useReadings(bikeId) {
  const services = useBikeRecords('services', bikeId);
  const readings = useBikeRecords('readings', bikeId);
  return useMemo(
    () => services && readings && sortNewestFirst(listReadings({ services, readings })),
    [services, readings],
  );
}

/** The workshops named in any bike's entries. */
export function useWorkshops() {
  const services = useRecords('services');
  return services ? getWorkshops(services) : [];
}

function saveInvoice(transaction, service, { title, pages, ocrText }) {
  const { bikeId, date, cost: amount, currency, workshop: vendor } = service;
  const values = { bikeId, category: 'invoice', title, date, amount, currency, vendor };
  return saveDocument(transaction, { values, pages, ocrText });
}

/** An `invoice`, `{ title, pages, ocrText }`, becomes a new document that the entry links. */
async function saveService(transaction, { bikeId, serviceId = createId(), values, invoice }) {
  const service = { ...values, id: serviceId, bikeId };
  const documentId = invoice
    ? (await saveInvoice(transaction, service, invoice)).id
    : service.documentId;
  return putWithOdometer(transaction, 'services', { ...service, documentId });
}

const saveReading = (transaction, { bikeId, readingId = createId(), values }) =>
  putWithOdometer(transaction, 'readings', { ...values, id: readingId, bikeId });

export const useSaveService = () => useTransaction(saveService);

export const useDeleteService = () =>
  useTransaction((transaction, service) => removeWithOdometer(transaction, 'services', service));

export const useSaveReading = () => useTransaction(saveReading);

export const useDeleteReading = () =>
  useTransaction((transaction, reading) => removeWithOdometer(transaction, 'readings', reading));
