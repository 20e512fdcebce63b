const SITE_SETTINGS_MESSAGE = [
  'A browser keeps permissions behind the icon beside the address.',
  'Im Browser findest du die Berechtigungen hinter dem Symbol neben der Adresse.',
].join('\n\n');

export const createBrowserSystem = () => ({
  // A page cannot open the browser's settings.
  async openSettings() {
    window.alert(SITE_SETTINGS_MESSAGE);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
});
