const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

// react-native-webview dispatches messages on `document` on Android and on `window` on iOS.
// A capturing listener on `window` receives both, and those of a parent frame.
const BRIDGE_SCRIPT = `
window.appBridge = {
  postMessage(message) {
    const json = JSON.stringify(message);
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
    else window.parent.postMessage(json, '*');
  },
  addMessageListener(listener) {
    window.addEventListener('message', (event) => listener(JSON.parse(event.data)), true);
  },
};
window.addEventListener('click', (event) => {
  if (event.target.closest('a')) event.preventDefault();
}, true);`;

const PREAMBLE =
  `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
  `<script>${BRIDGE_SCRIPT}</script>`;

/** Puts the network ban and the message bridge of the WebPage interface before all of `html`. */
export const buildEmbeddedPage = (html) =>
  `<!doctype html>${PREAMBLE}${html.replace(/^\s*<!doctype html>/i, '')}`;
