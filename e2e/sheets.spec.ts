import { createTimeline, selectTiles } from './gallery/gallery-page';
import { getButton, pressButtons } from './support/controls';
import { expect, test } from './support/test';
import { openSeededVault } from './support/vault';

test('a sheet stays usable when the keyboard leaves less height than it needs', async ({
  page,
}) => {
  await page.setViewportSize({ width: 412, height: 915 });
  await openSeededVault(page, { files: await createTimeline(1) });
  await selectTiles(page, 'photo-0.jpg');
  await pressButtons(page, 'More', 'Change date');
  await page.getByLabel('Time').click();
  // A sheet that is still opening takes another path to its new position.
  await page.waitForTimeout(1000);

  // On the phone, the keyboard shrinks the app in the same way.
  await page.setViewportSize({ width: 412, height: 450 });
  await page.mouse.move(200, 430);

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 10_000 });
});
