// A cloud scan endpoint for development. It runs in Node and is in no bundle.
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../constants/limits';
import { isLoopbackUrl } from './local/isLoopbackUrl';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MAX_BODY_BYTES = 30 * BYTES_PER_MEGABYTE;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
};

const requestSchema = z.object({ image: z.string().min(1) });

// Phones send no Origin header. Of web pages, only those served from this computer may call.
const isAllowedOrigin = (origin) =>
  origin === undefined || (URL.canParse(origin) && isLoopbackUrl(new URL(origin)));

async function buildReply(request, recognizeImage) {
  if (!isAllowedOrigin(request.headers.origin)) return { status: 403 };
  if (request.method === 'OPTIONS') return { status: 204 };
  if (request.method !== 'POST') return { status: 405 };
  if (Number(request.headers['content-length'] ?? Infinity) > MAX_BODY_BYTES) {
    return { status: 413 };
  }
  try {
    const { image } = requestSchema.parse(await json(request));
    return { status: 200, body: await recognizeImage(Buffer.from(image, 'base64')) };
  } catch (error) {
    return { status: 422, body: { error: error.message } };
  }
}

/**
 * Listens on loopback at `port`, or at a free port if it is 0, and resolves to `{ url, close }`.
 * `recognizeImage(imageBuffer)` resolves to the suggestions for the reply.
 */
export async function startCloudScanEndpoint(port, recognizeImage) {
  const server = createServer(async (request, response) => {
    const { status, body } = await buildReply(request, recognizeImage);
    response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  async function close() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return { url: `http://${LOOPBACK_ADDRESS}:${server.address().port}/scan`, close };
}
