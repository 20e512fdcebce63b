import { buildPdf } from '../support/buildPdf';
import { toPdfFile } from './support/documentSteps';
import { expect, test } from './support/fixtures';
import {
  CLOUD_HOST,
  enableCloudScan,
  getReviewCheckbox,
  mockCloudEndpoint,
  openNewDocument,
} from './support/scanSteps';

const replyWithAmount = (route) =>
  route.fulfill({ json: [{ field: 'amount', value: '12.34', confidence: 0.9 }] });

const FAILURES = {
  'a refusal': (route) => route.fulfill({ status: 403 }),
  'a malformed reply': (route) => route.fulfill({ json: [{ field: 'amount', value: 'many' }] }),
  'no connection': (route) => route.abort('internetdisconnected'),
};

test.beforeEach(({ app }) => app.open());

test('cloud scan is not offered until Settings enables it', async ({ app }) => {
  await app.addBike();
  await openNewDocument(app);

  await expect(app.getButton('Scan text')).toBeVisible();
  await expect(app.getButton('Cloud scan')).toBeHidden();
});

test.describe('with cloud scan enabled', () => {
  test.beforeEach(async ({ app }) => {
    await enableCloudScan(app);
    await app.addBike();
  });

  test('declining the confirmation, which names the host, sends nothing', async ({ app }) => {
    const requestBodies = await mockCloudEndpoint(app, replyWithAmount);
    await openNewDocument(app);
    await app.tapButton('Cloud scan');
    await expect(app.getByRole('dialog', 'Send one image?')).toContainText(CLOUD_HOST);
    await app.tapButton('Cancel');
    await app.waitUntilSettled();

    expect(requestBodies).toEqual([]);
  });

  test('the reply goes through the review sheet', async ({ app }) => {
    await mockCloudEndpoint(app, replyWithAmount);
    await openNewDocument(app);
    await app.tapButton('Cloud scan');
    await app.tapButton('Send image');
    await getReviewCheckbox(app, 'Amount').click();
    await app.tapButton('Apply selected');

    await expect(app.getField('Amount')).toHaveValue('12.34');
  });

  test('of several pages, only the chosen one is sent', async ({ app }) => {
    const requestBodies = await mockCloudEndpoint(app, replyWithAmount);
    await openNewDocument(app, toPdfFile('invoice.pdf', buildPdf([{}, {}, {}])));
    await app.tapButton('Cloud scan');
    await app.tapButton('Send page 2');
    await getReviewCheckbox(app, 'Amount').waitFor();

    expect(requestBodies).toEqual([{ image: expect.stringMatching(/^\/9j\//) }]);
  });

  for (const [failure, respond] of Object.entries(FAILURES)) {
    test(`${failure} says "Cloud scan unavailable" and changes nothing`, async ({ app }) => {
      await mockCloudEndpoint(app, respond);
      await openNewDocument(app);
      await app.fillFields({ Amount: '5' });
      await app.tapButton('Cloud scan');
      await app.tapButton('Send image');

      await expect(app.getText('Cloud scan unavailable')).toBeVisible();
      await expect(app.getField('Amount')).toHaveValue('5');
    });
  }
});
