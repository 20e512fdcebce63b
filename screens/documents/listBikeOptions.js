import { formatBrandAndModel } from '../../domain/bikes/bikeList';

export const listBikeOptions = (bikes) =>
  bikes.map((bike) => ({
    value: bike.id,
    label: bike.name,
    description: formatBrandAndModel(bike),
    icon: 'bicycle-outline',
  }));
