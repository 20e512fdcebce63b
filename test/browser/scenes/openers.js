// The starting points that scenes share.

/** Opens the detail screen of the sample garage's best-filled bike. */
export async function openSampleBike(app) {
  await app.openSample();
  await app.getButton(/Gazelle Ultimate/).click();
}

/** Opens the detail screen of a new bike that has only a name. */
export async function openBareBike(app) {
  await app.open();
  await app.addBike({ name: 'Brompton' });
}

export async function openSampleSection(app, routeName) {
  await openSampleBike(app);
  await app.openSection(routeName);
}

export async function openEmptySection(app, routeName) {
  await openBareBike(app);
  await app.openSection(routeName);
}

export async function openSampleTab(app, routeName) {
  await app.openSample();
  await app.openTab(routeName);
}
