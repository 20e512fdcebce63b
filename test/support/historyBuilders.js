import { serviceEntrySchema } from '../../domain/schemas/serviceEntry';

export const buildService = (fields) =>
  serviceEntrySchema.parse({
    id: 'service-1',
    bikeId: 'bike-1',
    date: '2026-03-01',
    type: 'chain',
    currency: 'EUR',
    ...fields,
  });

export const buildReading = (date, odometerKm) => ({
  id: `reading-${date}-${odometerKm}`,
  bikeId: 'bike-1',
  date,
  odometerKm,
});
