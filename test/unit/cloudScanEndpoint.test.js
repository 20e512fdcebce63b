import { startCloudScanEndpoint } from '../../dev/cloudScanEndpoint';
import { createCloudOcrEngine } from '../../dev/local/cloudOcrEngine';

const echoImageAsText = async (imageBuffer) => [
  { field: 'text', value: imageBuffer.toString(), confidence: 1 },
];

let endpoint;
beforeAll(async () => {
  endpoint = await startCloudScanEndpoint(0, echoImageAsText);
});
afterAll(() => endpoint.close());

test("answers the cloud engine with the recogniser's result for the image bytes", async () => {
  const engine = createCloudOcrEngine(endpoint.url, { readBase64: async () => btoa('pixels') });
  expect(await engine.recognize('file:///receipt.jpg')).toEqual([
    { field: 'text', value: 'pixels', confidence: 1, source: 'cloud' },
  ]);
});

test('refuses a body without an image', async () => {
  const response = await fetch(endpoint.url, { method: 'POST', body: '{}' });
  expect(response.status).toBe(422);
});

test('refuses a web page that is not served from loopback', async () => {
  const headers = { Origin: 'https://site.example' };
  const response = await fetch(endpoint.url, { method: 'POST', body: '{"image":"AA=="}', headers });
  expect(response.status).toBe(403);
});
