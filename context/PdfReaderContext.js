import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import pdfPageAsset from '../assets/generated/pdfPage.html';
import { createPageConnection } from './pdfReader/createPageConnection';
import { createPdfReader } from './pdfReader/createPdfReader';
import { usePlatform } from './PlatformContext';

const PdfReaderContext = createContext(null);

/**
 * Hosts the hidden pdf.js page while it is in use. iOS creates a WebView only inside a window, so
 * a screen that reads PDFs must not be a `fullScreenModal`, which detaches the views beneath it.
 */
export function PdfReaderProvider({ children }) {
  const { WebPage, assets, files } = usePlatform();
  const [connection, setConnection] = useState(null);

  async function openConnection() {
    const html = await assets.readText(pdfPageAsset);
    const newConnection = createPageConnection(html, () => setConnection(null));
    setConnection(newConnection);
    await newConnection.waitForReply();
    return newConnection;
  }

  const [pdfReader] = useState(() => createPdfReader({ files, openConnection }));

  return (
    <PdfReaderContext value={pdfReader}>
      {children}
      {connection && (
        <View key={connection.id} style={styles.hiddenPage} aria-hidden>
          <WebPage {...connection.pageProps} style={StyleSheet.absoluteFill} />
        </View>
      )}
    </PdfReaderContext>
  );
}

/**
 * Each method returns a promise, which rejects with a UserFacingError if the PDF is locked, broken
 * or too large. Sizes and boxes are in points, and `pageIndex` counts from 0.
 * - listPageSizes(uri) → [{ width, height }]
 * - readTextBoxes(uri, pageIndex) → [{ text, x, y, width, height }]
 * - renderPage(uri, pageIndex, widthPx) → uri of a temporary JPEG, which the caller removes
 */
export const usePdfReader = () => useContext(PdfReaderContext);

const styles = StyleSheet.create({
  hiddenPage: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
