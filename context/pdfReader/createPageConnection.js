const REPLY_TIMEOUT_MS = 60_000;

let connectionCount = 0;

/**
 * Request and reply, one at a time, with the WebPage that is given `pageProps`. A timeout or the
 * end of the page's process closes the connection, which rejects the pending request.
 */
export function createPageConnection(html, onClose) {
  let page = null;
  let pendingReply = null;
  let isClosed = false;

  function close(reason) {
    if (isClosed) return;
    isClosed = true;
    pendingReply?.reject(new Error(`The page connection was closed: ${reason}`));
    onClose();
  }

  async function waitForReply() {
    const timer = setTimeout(() => close(`no reply in ${REPLY_TIMEOUT_MS} ms`), REPLY_TIMEOUT_MS);
    try {
      const { result, error } = await new Promise((resolve, reject) => {
        pendingReply = { resolve, reject };
      });
      if (error) throw Object.assign(new Error(error.message), { name: error.name });
      return result;
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendCommand(command, parameters) {
    if (isClosed) throw new Error(`Command "${command}" was sent on a closed page connection`);
    page.postMessage({ command, parameters });
    return waitForReply();
  }

  connectionCount += 1;
  return {
    id: connectionCount,
    pageProps: {
      html,
      ref: (instance) => {
        page = instance;
      },
      onMessage: (message) => pendingReply.resolve(message),
      onTerminate: () => close('the process ended'),
    },
    isClosed: () => isClosed,
    waitForReply,
    sendCommand,
    close,
  };
}
