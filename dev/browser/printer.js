function loadHiddenFrame(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** Opens the print dialog, which can save a PDF. The document's @page rule sets the paper size. */
export const createBrowserPrinter = () => ({
  async sharePdf({ html, fileName }) {
    const frame = await loadHiddenFrame(html);
    const appTitle = document.title;
    frame.contentWindow.addEventListener('afterprint', () => {
      document.title = appTitle;
      setTimeout(() => frame.remove());
    });
    // The dialog proposes the top document's title as the file name.
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow.print();
  },
});
