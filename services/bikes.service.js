import { sortBikes } from '../domain/bikes/bikeList';
import { memoizeByIdentity } from '../domain/collections';
import { getTimestamp } from '../domain/dates';
import { deleteBike } from '../storage/deleteBike';
import { saveDocument } from './documents.service';
import { useDiscardIncidentDraft } from './incidentDrafts.service';
import { createId, useRecord, useRecords, useTransaction } from './records.service';

const getSortedBikes = memoizeByIdentity(sortBikes);

/** All bikes, in Garage order. */
export function useBikes() {
  const bikes = useRecords('bikes');
  return bikes && getSortedBikes(bikes);
}

export const useBike = (bikeId) => useRecord('bikes', bikeId);

function savePurchaseInvoice(transaction, bike, { title, pages, ocrText }) {
  const values = {
    bikeId: bike.id,
    category: 'invoice',
    title,
    date: bike.purchaseDate,
    amount: bike.purchasePrice,
    currency: bike.currency,
    vendor: bike.seller,
  };
  return saveDocument(transaction, { values, pages, ocrText });
}

async function saveBike(transaction, { bikeId, values, invoice }) {
  const fields = { ...values, brand: values.brand ?? '', model: values.model ?? '' };
  const bike = bikeId
    ? await transaction.update('bikes', bikeId, fields)
    : await transaction.put('bikes', { ...fields, id: createId(), createdAt: getTimestamp() });
  if (invoice) await savePurchaseInvoice(transaction, bike, invoice);
  return bike;
}

export const useSaveBike = () => useTransaction(saveBike);

export function useDeleteBike() {
  const discardDraft = useDiscardIncidentDraft();
  return useTransaction(deleteBike, {
    onSuccess: (_result, bikeId) => discardDraft.mutate(bikeId),
  });
}

export const useSetBikeStatus = (bikeId) =>
  useTransaction((transaction, status) => transaction.update('bikes', bikeId, { status }));
