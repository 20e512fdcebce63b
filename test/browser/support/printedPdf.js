// Makes a real PDF from the HTML that the app hands to its printer, and reads it back with pdf.js.
const loadPdfJs = () => import('pdfjs-dist/legacy/build/pdf.mjs');

/** From an export's preview: taps Share and resolves to the `{ html, fileName }` that is printed. */
export async function capturePrintJob(app, buttonLabel = app.t('exports.share')) {
  // Runs in every frame created from now on, which includes the printer's.
  await app.page.addInitScript(() => {
    window.print = () => {
      window.top.printJob = {
        html: window.frameElement.srcdoc,
        fileName: `${window.top.document.title}.pdf`,
      };
      window.dispatchEvent(new Event('afterprint'));
    };
  });
  await app.page.evaluate(() => delete window.printJob);
  await app.getButton(buttonLabel).click({ timeout: 90_000 });
  return (await app.page.waitForFunction(() => window.printJob)).jsonValue();
}

/** Runs in the page. Lists the text and images that reach outside their cell or content area. */
function listOverflows() {
  const TOLERANCE_PX = 1;
  const overflows = [];
  for (const cell of document.querySelectorAll('.block > *')) {
    const area = cell.closest('.page-content').getBoundingClientRect();
    const bounds = cell.getBoundingClientRect();
    const isOutside =
      bounds.bottom > area.bottom + TOLERANCE_PX ||
      bounds.right > area.right + TOLERANCE_PX ||
      cell.scrollWidth > cell.clientWidth + TOLERANCE_PX;
    if (isOutside) overflows.push(cell.textContent.slice(0, 80));
  }
  return overflows;
}

async function readPage(page) {
  const { OPS } = await loadPdfJs();
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const [, , width, height] = page.view.map(Math.round);
  return {
    size: { width, height },
    text: items
      .map((item) => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    images: argsArray
      .filter((_args, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, imageWidth, imageHeight]) => ({ width: imageWidth, height: imageHeight })),
  };
}

async function readPages(content) {
  const { getDocument, VerbosityLevel } = await loadPdfJs();
  const pdf = await getDocument({ data: new Uint8Array(content), verbosity: VerbosityLevel.ERRORS })
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return pages;
}

/**
 * From an export's preview: shares it, and prints it offline. Resolves to `{ fileName, html,
 * content, text, pages, layoutPageCount, overflows }`; a page is `{ size, text, images }`.
 */
export async function exportPdf(app, buttonLabel) {
  const { html, fileName } = await capturePrintJob(app, buttonLabel);
  // As in expo-print on Android, the document's own scripts do not run.
  const printPage = await app.page
    .context()
    .browser()
    .newPage({ javaScriptEnabled: false, offline: true, deviceScaleFactor: 1 });
  await printPage.setContent(html);
  const content = await printPage.pdf({ preferCSSPageSize: true });
  const overflows = await printPage.evaluate(listOverflows);
  const layoutPageCount = await printPage.locator('.page').count();
  await printPage.close();

  const pages = await readPages(content);
  const text = pages.map((page) => page.text).join(' ');
  return { fileName, html, content, text, pages, layoutPageCount, overflows };
}
