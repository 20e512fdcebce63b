async function openSettings(app) {
  await app.open();
  await app.openTab('Settings');
}

export const settingsScenes = {
  settings: openSettings,
  async 'settings-language'(app) {
    await openSettings(app);
    await app.tapRow(app.t('settings.language.label'));
  },
  async 'settings-currency'(app) {
    await openSettings(app);
    await app.tapRow(app.t('settings.currency.label'));
  },
  async about(app) {
    await openSettings(app);
    await app.tapRow(app.t('settings.about.title'));
  },
  async licenses(app) {
    await settingsScenes.about(app);
    await app.tapRow(app.t('settings.about.licenses'));
  },
};
