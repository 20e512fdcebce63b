import axios from 'axios';
import { Unavailable } from '../../context/interfaces/OcrEngine';
import { runAbortable } from '../../domain/runAbortable';
import { isLoopbackUrl } from './isLoopbackUrl';
import { parseCloudReply } from './parseCloudReply';

const REQUEST_OPTIONS = {
  timeout: 20_000,
  // A redirect would pass the image to a host that the user did not confirm. The default
  // adapter, XMLHttpRequest, always follows redirects.
  adapter: 'fetch',
  fetchOptions: { redirect: 'error' },
};

const isAllowedUrl = (url) =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopbackUrl(url));

/**
 * Returns an OcrEngine that posts to `endpoint`, with the `host` to name in the confirmation.
 * Returns null if `endpoint` is unset, or is neither HTTPS nor HTTP on loopback.
 */
export function createCloudOcrEngine(endpoint, files) {
  if (!URL.canParse(endpoint)) return null;
  const url = new URL(endpoint);
  if (!isAllowedUrl(url)) return null;

  async function requestSuggestions(imageUri, signal) {
    try {
      const image = await files.readBase64(imageUri);
      const response = await axios.post(url.href, { image }, { ...REQUEST_OPTIONS, signal });
      return parseCloudReply(response.data);
    } catch (cause) {
      throw new Unavailable(`Cloud scan request to host "${url.host}" failed`, { cause });
    }
  }

  async function recognize(imageUri, { signal, onProgress } = {}) {
    const suggestions = await runAbortable(() => requestSuggestions(imageUri, signal), signal);
    onProgress?.(1);
    return suggestions;
  }

  return { host: url.host, recognize };
}
