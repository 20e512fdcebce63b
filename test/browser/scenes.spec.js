// Checks every scene in German, which has the longer words. Each scene is opened once.
import AxeBuilder from '@axe-core/playwright';
import { de } from '../../locales/de';
import { flattenMessages } from '../support/flattenMessages';
import { SCENES } from './scenes';
import { AppDriver } from './support/AppDriver';
import { findUntranslatedText } from './support/findUntranslatedText';
import { expect, test } from './support/fixtures';
import { doubleTextSize, findLayoutProblems } from './support/layoutChecks';
import { watchForProblems } from './support/watchForProblems';

const LABELS = Object.values(flattenMessages(de));
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 820, height: 1180 },
];

function readTextAndLabels() {
  const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap(
    (element) => [element.ariaLabel, element.placeholder],
  );
  return [document.body.innerText, ...labels].join('\n');
}

async function listLayoutProblems(app, viewport) {
  await app.page.setViewportSize(viewport);
  await app.waitUntilSettled();
  return app.page.evaluate(findLayoutProblems, LABELS);
}

for (const [sceneName, openScene] of Object.entries(SCENES)) {
  test.describe(sceneName, () => {
    // The tests share a page, so they run in order.
    test.describe.configure({ mode: 'default' });
    let app;
    let listProblems;

    test.beforeAll(async ({ browser }, { project }) => {
      const context = await browser.newContext({ locale: 'de-DE' });
      app = new AppDriver(await context.newPage(), 'de');
      listProblems = watchForProblems(app, project.use.baseURL);
      await openScene(app);
      await app.waitUntilSettled();
    });

    test.afterAll(() => app.page.context().close());

    // Package names are English by nature.
    if (sceneName !== 'licenses') {
      test('acceptance 12: no text or label is left in English', async () => {
        expect(findUntranslatedText(await app.page.evaluate(readTextAndLabels))).toEqual([]);
      });
    }

    test('axe finds nothing serious', async () => {
      const { violations } = await new AxeBuilder({ page: app.page }).analyze();
      const seriousFindings = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);

      expect(seriousFindings).toEqual([]);
    });

    test('no text is clipped or overlaps, from a small phone to a tablet', async () => {
      for (const viewport of VIEWPORTS) {
        expect(await listLayoutProblems(app, viewport), `${viewport.width} wide`).toEqual([]);
      }
    });

    test('no text is clipped or overlaps at 200%', async () => {
      await app.page.evaluate(doubleTextSize);

      expect(await listLayoutProblems(app, DEFAULT_VIEWPORT)).toEqual([]);
    });

    test('nothing was logged or requested from another host', () => {
      expect(listProblems()).toEqual([]);
    });
  });
}

test('the layout check reports each kind of problem', async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden"><div style="width: 200px">Wide</div></div>
    <div style="width: 20px; overflow: hidden; text-overflow: ellipsis">Speichern</div>
    <div>Above</div><div style="margin-top: -10px">Below</div>`);

  expect(await page.evaluate(findLayoutProblems, LABELS)).toEqual([
    'clipped: Wide',
    'truncated: Speichern',
    'overlapping: Above | Below',
  ]);
});
