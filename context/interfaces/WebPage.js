/**
 * A component that shows a self-contained HTML document. The document cannot load anything but
 * data: and blob: URLs, and cannot navigate. Its scripts exchange JSON messages with the app
 * through `appBridge.postMessage(message)` and `appBridge.addMessageListener(listener)`.
 *
 * Props:
 * - html: the document. A new value reloads the page.
 * - onMessage(message): optional.
 * - onTerminate(): optional. The system ended the page's process, and the page loads again.
 * - isInteractive: allows scrolling and pinch zoom. Otherwise touches go to the view behind.
 * - accessibilityLabel, and style, which must give the page a size.
 *
 * Methods of its ref:
 */
export const WebPage = [
  'postMessage', // (message). Lost if the page is not listening yet, so let the page post first.
];
