import { expect, test as base } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Provides `app`, and fails the test if the page throws. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provideFixture(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
