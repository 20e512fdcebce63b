import { bikeSchema } from '../../domain/schemas/bike';

export const buildBike = (fields) =>
  bikeSchema.parse({
    id: 'bike-1',
    name: 'Commuter',
    kind: 'bike',
    currency: 'EUR',
    status: 'active',
    createdAt: '2026-01-01T00:00:00Z',
    ...fields,
  });
