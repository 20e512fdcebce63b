/** Saves the file as a download. */
export const createBrowserSharing = () => ({
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
});
