import { test as base, expect } from '@playwright/test';

import { createTranslator } from '../../src/i18n/createTranslator';

import { PreviewPage } from './previewPage';

export const test = base.extend({
  /** Translates into the project's locale, so that one script drives each interface language. */
  t: ({ locale }, provide) => provide(createTranslator([locale]).t),

  app: async ({ page, t }, provide) => {
    const app = new PreviewPage(page, t);
    await app.open('/');
    await provide(app);
    expect(app.consoleErrors).toEqual([]);
  },
});
