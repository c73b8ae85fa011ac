import type { BrowserContextOptions } from '@playwright/test';
import { signInEditor } from './editorSite';
import { getServerUrl } from './environment';
import { expect, test as baseTest } from './fixtures';

type StorageState = BrowserContextOptions['storageState'];

/**
 * `page` starts with the session of an editor, who signs in once per worker. An uncaught error in
 * its scripts fails the test.
 */
export const test = baseTest.extend<object, { editorStorageState: StorageState }>({
  editorStorageState: [
    async ({ browser }, provide) => {
      const page = await browser.newPage({ baseURL: getServerUrl(), storageState: undefined });
      await signInEditor(page);
      const storageState = await page.context().storageState();
      await page.close();
      await provide(storageState);
    },
    { scope: 'worker' },
  ],
  storageState: ({ editorStorageState }, provide) => provide(editorStorageState),
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});
