// The hidden page behind usePdfReader. It answers each `{ command, parameters }` with one
// `{ result }` or `{ error }`, and posts an empty message first to say that it is listening.
import { commands } from './commands';

const { appBridge } = window;

appBridge.addMessageListener(async ({ command, parameters }) => {
  try {
    appBridge.postMessage({ result: await commands[command](parameters) });
  } catch ({ name, message }) {
    appBridge.postMessage({ error: { name, message } });
  }
});
appBridge.postMessage({});
