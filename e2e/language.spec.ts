import { createPhoto } from './gallery/gallery-page';
import { openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, getTiles, pressButtons } from './support/controls';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';
import { openSeededVault } from './support/vault';

async function openPhotoVault(page) {
  const files = [
    await createPhoto('Tram.jpg', '2023-03-14T09:00:00'),
    await createPhoto('Lake.jpg', '2019-10-02T09:00:00', {
      patch: { latitude: 47.37, longitude: 8.54 },
    }),
  ];
  await openSeededVault(page, { files });
}

test('the first frame is in the first preferred language that the app has', async ({
  page,
  device,
}) => {
  await page.addInitScript(() => {
    const texts = (window.renderedTexts = new Set());
    const observer = new MutationObserver(() =>
      texts.add(document.getElementById('root')?.textContent),
    );
    observer.observe(document, { childList: true, characterData: true, subtree: true });
  });
  await openApp(page, () => device.setSystemLanguages(['nl-NL', 'de-DE', 'en-GB']));

  await expect(page.getByText('Kein Internetzugriff und kein Konto.')).toBeVisible();
  const renderedText = await page.evaluate(() => [...window.renderedTexts].join());
  expect(renderedText).toContain('Kein Internetzugriff');
  expect(renderedText).not.toContain('No internet');
});

test('mounted screens, typed dates and the calendar follow the system', async ({
  page,
  device,
  requestedUrls,
}) => {
  const listCatalogUrls = () =>
    requestedUrls.filter((url) => /\/(de|es|fr|pt-BR|ja)-\w+\.js/.test(url));
  await openPhotoVault(page);
  await pressButtons(page, 'Search');
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('Oktober 2019');
  await expect(page.getByText('No results')).toBeVisible();
  expect(listCatalogUrls()).toEqual([]);

  await device.setSystemLanguages(['de-DE']);
  await expect(page.getByText('1 Ergebnis', { exact: true })).toBeVisible();
  await expect(getTiles(page)).toHaveAccessibleName('Foto, 2. Oktober 2019, Zürich');
  await searchBox.fill('Januar 2019 bis März 2023');
  await expect(page.getByText('2 Ergebnisse')).toBeVisible();
  await searchBox.fill('Schweiz');
  await expect(page.getByText('1 Ergebnis', { exact: true })).toBeVisible();

  await pressButtons(page, 'Zeitraum');
  await expect(page.getByRole('dialog')).toContainText('MDMDFSS');
  await pressButtons(page, 'Beliebig');
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.setSystemLanguages(['en-US']);
  await pressButtons(page, 'Dates');
  await expect(page.getByRole('dialog')).toContainText('SMTWTFS');
  await pressButtons(page, 'Any date', 'Back');
  await expect(getButton(page, 'Photo, March 14, 2023')).toBeVisible();
});

test('the language chosen in Settings lasts until the system’s is changed', async ({
  page,
  device,
}) => {
  await openPhotoVault(page);
  await openSettings(page);
  await pressButtons(page, 'Language, System');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await captureScreen(page, 'settings-language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(getButton(page, 'Sprache, Deutsch')).toBeInViewport();

  await pressButtons(page, 'Zurück');
  await expect(page.getByRole('heading', { name: 'März 2023' })).toBeVisible();
  await expect(getButton(page, 'Foto, 14. März 2023')).toBeVisible();
  await expect(page.getByText('2 Elemente ohne geprüfte Sicherung')).toBeVisible();

  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Tresor gesperrt' })).toBeVisible();
  await device.setSystemLanguages(['en-US']);
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
});
