export const getSaleCurrency = (bike) => bike.saleCurrency ?? bike.currency;
