import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

// Notices that libraries log about themselves in a browser.
const LIBRARY_NOTICES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

export const LOCALES_BY_LANGUAGE = { en: 'en-GB', de: 'de-DE' };

/** Every test that uses `app` fails on a console error or warning, or on a request to another host. */
export const test = baseTest.extend({
  async app({ page, context, locale, baseURL }, provideFixture) {
    const app = new AppDriver(page, locale.slice(0, 2));
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    context.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== new URL(baseURL).origin)
        problems.push(`Outside request: ${href}`);
    });

    await provideFixture(app);

    const allowedPatterns = [...LIBRARY_NOTICES, ...app.allowedProblems];
    expect(
      problems.filter((problem) => !allowedPatterns.some((pattern) => pattern.test(problem))),
    ).toEqual([]);
  },
});

export { expect };
