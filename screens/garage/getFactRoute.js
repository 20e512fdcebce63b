const FACT_ROUTES = {
  frameNumber: ['BikeEditor', { focusField: 'frameNumber' }],
  sidePhoto: ['Photos', { subject: 'side' }],
  proofOfPurchase: ['DocumentEditor', { category: 'invoice' }],
  frameNumberPhoto: ['Photos', { subject: 'frameNumber' }],
  brandAndModel: ['BikeEditor', { focusField: 'brand' }],
  purchase: ['BikeEditor', { focusField: 'purchaseDate' }],
  colour: ['BikeEditor', { focusField: 'colour' }],
  batterySerial: ['BikeEditor', { focusField: 'batterySerial' }],
};

/** Returns the arguments for `navigation.navigate` that lead to where a dossier fact is entered. */
export function getFactRoute(factKey, bikeId) {
  const [routeName, params] = FACT_ROUTES[factKey];
  return [routeName, { bikeId, ...params }];
}
