import { buildEmbeddedPage } from '../../domain/embeddedPage';

/**
 * Loads the props of a WebPage into a Playwright `page` as a phone does: with the message
 * transport of react-native-webview on Android, and without stream iteration, as on iOS.
 */
export async function openAsWebView(page, { html, ref, onMessage }) {
  await page.exposeFunction('receiveMessage', (json) => onMessage(JSON.parse(json)));
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: window.receiveMessage };
    delete ReadableStream.prototype[Symbol.asyncIterator];
  });
  const dispatchMessage = (data) => document.dispatchEvent(new MessageEvent('message', { data }));
  ref({ postMessage: (message) => page.evaluate(dispatchMessage, JSON.stringify(message)) });
  await page.setContent(buildEmbeddedPage(html));
}
