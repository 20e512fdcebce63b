import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { watchForProblems } from './watchForProblems';

export const LOCALES_BY_LANGUAGE = { en: 'en-GB', de: 'de-DE' };

/** A test that uses `app` fails on a console error or warning, or on a request to another host. */
export const test = baseTest.extend({
  async app({ page, locale, baseURL }, provideFixture) {
    const app = new AppDriver(page, locale.slice(0, 2));
    const listProblems = watchForProblems(app, baseURL);
    await provideFixture(app);
    expect(listProblems()).toEqual([]);
  },
});

export { expect };
