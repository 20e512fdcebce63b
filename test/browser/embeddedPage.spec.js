import { expect, test } from '@playwright/test';
import { buildEmbeddedPage } from '../../domain/embeddedPage';

test.beforeEach(async ({ page }) => {
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/');
});

test('an embedded page cannot fetch a URL that a plain page can', async ({ page }) => {
  const fetchStatus = () => page.evaluate(async () => (await fetch('/')).status);
  expect(await fetchStatus()).toBe(200);

  await page.setContent(buildEmbeddedPage('<p>Report</p>'));
  await expect(fetchStatus()).rejects.toThrow('Failed to fetch');
});

test('an embedded page does not follow a link', async ({ page }) => {
  await page.setContent(buildEmbeddedPage('<a href="#shop"><b>Shop</b></a>'));
  await page.getByText('Shop').click();

  expect(await page.evaluate(() => window.location.hash)).toBe('');
});
