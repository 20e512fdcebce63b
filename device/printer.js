import { printToFileAsync } from 'expo-print';

// Android's WebView otherwise scales text by the system font size, which would overfill the pages.
const TEXT_ZOOM_PERCENT = 100;

export const createDevicePrinter = ({ files, sharing }) => ({
  async sharePdf({ html, paperSize, fileName }) {
    const pdf = await printToFileAsync({ html, ...paperSize, textZoom: TEXT_ZOOM_PERCENT });
    // expo-print names its file with a UUID, and the share sheet shows the file's own name.
    const uri = await files
      .copyToTemporaryFile(pdf.uri, fileName)
      .finally(() => files.removeTemporaryFile(pdf.uri));
    await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
  },
});
