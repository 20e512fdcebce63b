const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export const convertToKm = (distance, unit) => distance * KM_PER_UNIT[unit];

export const convertFromKm = (distanceKm, unit) => distanceKm / KM_PER_UNIT[unit];
