import { test as baseTest, expect, type Browser } from '@playwright/test';
import { Phone } from './phone';

async function providePhone(
  { browser }: { browser: Browser },
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const phone = await Phone.create(browser.browserType());
  await provide(phone);
  await phone.page.context().close();
  expect(phone.pageErrors).toEqual([]);
}

/** `page` is a desktop browser whose base URL is the server's, for the editor site. */
export const test = baseTest.extend<{ phone: Phone; secondPhone: Phone }>({
  baseURL: process.env.E2E_SERVER_URL,
  phone: providePhone,
  secondPhone: providePhone,
});

export { expect };
