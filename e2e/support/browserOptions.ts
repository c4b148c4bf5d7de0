import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
