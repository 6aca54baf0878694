import type { FrameLocator, Page } from '@playwright/test';

const startHandlers = new WeakMap<Page, () => Promise<void>>();

/**
 * Starts the app. On an open page this is a process kill and restart: stored data remains.
 * `prepareDevice` runs when the device controls exist, before the app's first render.
 */
export async function openApp(page: Page, prepareDevice?: () => Promise<unknown>): Promise<void> {
  if (!startHandlers.has(page)) {
    await page.exposeFunction('prepareDevice', () => startHandlers.get(page)!());
  }
  await new Promise((resolve, reject) => {
    startHandlers.set(page, async () => {
      startHandlers.set(page, () => Promise.resolve());
      page.off('pageerror', reject);
      await Promise.resolve(prepareDevice?.()).then(resolve, reject);
    });
    // A start-up exception fails at once instead of at the timeout.
    page.once('pageerror', reject);
    page.goto('/').catch(reject);
  });
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

interface DirectoryChoice {
  /** Default: the volume at which the app opened the prompt, or else the first. */
  volume?: 'USB drive A' | 'USB drive B' | 'Phone documents';
  /** A subdirectory, created if absent. */
  path?: string;
}

/** Answers the system's directory prompt. */
export async function grantDirectory(page: Page, choice: DirectoryChoice = {}): Promise<void> {
  const prompt = page.getByRole('dialog', { name: 'Allow access to a folder' });
  if (choice.volume) await prompt.getByRole('radio', { name: choice.volume }).check();
  if (choice.path) await prompt.getByLabel('Subfolder').fill(choice.path);
  await prompt.getByRole('button', { name: 'Use this folder' }).click();
}

export async function answerFingerprintPrompt(
  page: Page,
  answer: 'Touch sensor' | 'Cancel' = 'Touch sensor',
): Promise<void> {
  await page.locator('dialog[aria-label=Fingerprint]').getByText(answer).click();
}

/** Until the session unmounts, a toast behind the lock cover can have the same text. */
export function getDriveRemovedMessage(app: Page | FrameLocator) {
  return app.getByTestId('lock-cover').getByText('Drive removed. Plug it back in to continue.');
}
