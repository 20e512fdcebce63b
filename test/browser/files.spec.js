import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import { ROOT_DIRECTORY } from '../../scripts/support/directories';
import { FILES_CONTRACT } from '../support/filesContract';

const PAGE_SOURCE = `
  import { createBrowserFiles } from './dev/browser/files';
  import { FILES_CONTRACT } from './test/support/filesContract';
  window.runContractCase = (title) => FILES_CONTRACT[title].run(createBrowserFiles(title));
`;

test("the browser's Files passes the Files contract", async ({ page }) => {
  const { outputFiles } = buildSync({
    stdin: { contents: PAGE_SOURCE, resolveDir: ROOT_DIRECTORY },
    bundle: true,
    write: false,
  });
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.addScriptTag({ content: outputFiles[0].text });

  for (const [title, { expected }] of Object.entries(FILES_CONTRACT)) {
    const actual = await page.evaluate((caseTitle) => window.runContractCase(caseTitle), title);
    expect.soft(actual, title).toEqual(expected);
  }
});
