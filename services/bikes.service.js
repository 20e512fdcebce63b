import { sortBikes } from '../domain/bikes/bikeList';
import { memoizeByIdentity } from '../domain/collections';
import { getTimestamp } from '../domain/dates';
import { deleteBike } from '../storage/deleteBike';
import { createId, useRecord, useRecords, useTransaction } from './records.service';

const getSortedBikes = memoizeByIdentity(sortBikes);

/** All bikes, in Garage order. */
export function useBikes() {
  const bikes = useRecords('bikes');
  return bikes && getSortedBikes(bikes);
}

export const useBike = (bikeId) => useRecord('bikes', bikeId);

function saveBike(transaction, { bikeId, values }) {
  const fields = { ...values, brand: values.brand ?? '', model: values.model ?? '' };
  return bikeId
    ? transaction.update('bikes', bikeId, fields)
    : transaction.put('bikes', { ...fields, id: createId(), createdAt: getTimestamp() });
}

export const useSaveBike = () => useTransaction(saveBike);

export const useDeleteBike = () => useTransaction(deleteBike);
