// Writes every scene to screenshots/<language>/. Run it with `npm run screenshots`.
import { SCENES } from '../test/browser/scenes';
import { LOCALES_BY_LANGUAGE, test } from '../test/browser/support/fixtures';

for (const [language, locale] of Object.entries(LOCALES_BY_LANGUAGE)) {
  test.describe(language, () => {
    test.use({ locale });

    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ app, page }) => {
        await openScene(app);
        await app.waitUntilSettled();
        await page.screenshot({ path: `screenshots/${language}/${sceneName}.png` });
      });
    }
  });
}
