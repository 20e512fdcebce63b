/** From the service history. */
export async function fillNewService(app, { type = 'inspection', ...textByField }) {
  await app.tapButton(app.t('history.add'));
  await app.selectOption(app.t(`common.serviceTypes.${type}`));
  await app.fillRecordFields('history', textByField);
}

/** From the service editor back to the history. */
export async function saveService(app) {
  await app.tapSave();
  await app.getButton(app.t('history.csv.export')).waitFor();
}

export async function addService(app, textByField) {
  await fillNewService(app, textByField);
  await saveService(app);
}

/** On Bike detail. */
export const getOdometerTile = (app) =>
  app.getButton(new RegExp(`${app.t('bike.fields.odometerKm')}$`));

/** From Bike detail. */
export async function addReading(app, textByField) {
  await getOdometerTile(app).click();
  await app.fillRecordFields('history', textByField);
  await app.tapSave();
  await getOdometerTile(app).waitFor();
}
