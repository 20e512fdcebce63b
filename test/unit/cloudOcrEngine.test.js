import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { Unavailable } from '../../context/interfaces/OcrEngine';
import { createCloudOcrEngine } from '../../dev/local/cloudOcrEngine';

const IMAGE_URI = 'file:///receipt.jpg';
const IMAGE_BASE64 = '/9j/4AAQ';
const AMOUNT = { field: 'amount', value: '1299.00', confidence: 0.9, currency: 'EUR' };
const files = { readBase64: async () => IMAGE_BASE64 };

let server;

async function createEngineWithServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createCloudOcrEngine(`http://127.0.0.1:${server.address().port}/scan`, files);
}

const createEngineWithReply = (body, status = 200) =>
  createEngineWithServer((_request, response) => response.writeHead(status).end(body));

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

describe('the endpoint setting', () => {
  test.each([
    ['https://scan.example/v1', 'scan.example'],
    [' HTTPS://Scan.Example:8443/ ', 'scan.example:8443'],
    ['http://localhost:8090/scan', 'localhost:8090'],
    ['http://[::1]/scan', '[::1]'],
  ])('%s is allowed and names host %s', (endpoint, expectedHost) => {
    expect(createCloudOcrEngine(endpoint, files).host).toBe(expectedHost);
  });

  test.each([
    undefined,
    '',
    'scan.example',
    'http://scan.example',
    'http://localhost.scan.example',
    'http://localhost@scan.example',
    'ftp://localhost',
  ])('%s gives no engine', (endpoint) => {
    expect(createCloudOcrEngine(endpoint, files)).toBeNull();
  });
});

describe('recognize', () => {
  test('posts the image and nothing else', async () => {
    const requests = [];
    const engine = await createEngineWithServer(async (request, response) => {
      requests.push({ method: request.method, body: await json(request) });
      response.end('[]');
    });
    await engine.recognize(IMAGE_URI);
    expect(requests).toEqual([{ method: 'POST', body: { image: IMAGE_BASE64 } }]);
  });

  test('marks every suggestion as coming from the cloud', async () => {
    const engine = await createEngineWithReply(JSON.stringify([{ ...AMOUNT, source: 'device' }]));
    expect(await engine.recognize(IMAGE_URI)).toEqual([{ ...AMOUNT, source: 'cloud' }]);
  });

  test('orders suggestions by confidence', async () => {
    const alternative = { ...AMOUNT, value: '207.40', confidence: 0.1 };
    const engine = await createEngineWithReply(JSON.stringify([alternative, AMOUNT]));
    expect(await engine.recognize(IMAGE_URI)).toMatchObject([AMOUNT, alternative]);
  });

  test.each([
    ['HTML', '<html>Sign in to this network</html>'],
    ['an object', JSON.stringify({ suggestions: [AMOUNT] })],
    ['an amount with a comma', JSON.stringify([{ ...AMOUNT, value: '1.299,00' }])],
    ['an impossible date', JSON.stringify([{ field: 'date', value: '2027-02-30', confidence: 1 }])],
    ['a confidence above 1', JSON.stringify([{ ...AMOUNT, confidence: 90 }])],
    ['an unknown field', JSON.stringify([{ ...AMOUNT, field: 'iban' }])],
  ])('is unavailable if the reply holds %s', async (_description, body) => {
    const engine = await createEngineWithReply(body);
    await expect(engine.recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
  });

  test.each([401, 500])('is unavailable on status %d', async (status) => {
    const engine = await createEngineWithReply('[]', status);
    await expect(engine.recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
  });

  test('is unavailable if the connection drops', async () => {
    const engine = await createEngineWithServer((request) => request.socket.destroy());
    await expect(engine.recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
  });

  test('is unavailable after 20 seconds without a reply', async () => {
    const engine = await createEngineWithServer(() => jest.advanceTimersByTime(20_000));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await expect(engine.recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
  });

  test('does not follow a redirect', async () => {
    const requestedPaths = [];
    const engine = await createEngineWithServer((request, response) => {
      requestedPaths.push(request.url);
      response.writeHead(307, { Location: '/elsewhere' }).end();
    });
    await expect(engine.recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
    expect(requestedPaths).toEqual(['/scan']);
  });

  test('rejects with an AbortError when cancelled', async () => {
    const controller = new AbortController();
    const engine = await createEngineWithServer(() => controller.abort());
    await expect(engine.recognize(IMAGE_URI, { signal: controller.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
