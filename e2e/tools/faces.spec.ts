import {
  createTwoFacePhoto,
  openSamplePhoto,
  TWO_FACE_CENTERS,
} from '../../test/support/sample-photos';
import { expectTiles } from '../gallery/gallery-page';
import { captureScreen } from '../support/capture-screen';
import { getButton, getTile, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex } from '../support/vault';
import { DETECTION_TIMEOUT, dragFrom, submitName } from './tools-page';

const EXPECTED_CENTERS = TWO_FACE_CENTERS.map(({ x, y }) => ({
  x: expect.closeTo(x, 1),
  y: expect.closeTo(y, 1),
}));
const getCenter = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });

/** Where `locator` is drawn, in fractions of the photo on screen. */
async function getShownBox(page, locator) {
  const photo = await page.getByRole('img', { name: /jpg/ }).boundingBox();
  const { x, y, width, height } = await locator.boundingBox();
  return {
    x: (x - photo.x) / photo.width,
    y: (y - photo.y) / photo.height,
    w: width / photo.width,
    h: height / photo.height,
  };
}

async function startDetection(page, name) {
  const files = [
    { name: 'Friends.jpg', buffer: await createTwoFacePhoto(6) },
    await createJpeg('Sky.jpg'),
  ];
  await openSeededVault(page, { files });
  await pressButtons(page, name, 'More', 'Faces');
}

async function openFaces(page, name = 'Friends.jpg', expectedStatus = '2 faces') {
  await startDetection(page, name);
  await expect(page.getByText(expectedStatus)).toBeVisible(DETECTION_TIMEOUT);
}

test('acceptance 09: a named face is found by search', async ({ page }) => {
  await openFaces(page);
  await expect(page.getByTestId('face-box')).toHaveCount(2);
  await pressButtons(page, 'Face 1: unnamed', 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await submitName(page, 'Sample Person A');
  await expect(getButton(page, 'Face 1: Sample Person A')).toBeVisible();
  await captureScreen(page, 'faces');
  await pressButtons(page, 'Close', 'Close', 'Search');
  await page.getByRole('searchbox').fill('Sample Person A');
  await expectTiles(page, ['Friends.jpg']);
});

test('two named people keep a photo whose enhanced copy is kept', async ({ page }) => {
  await openFaces(page);
  for (const [faceIndex, name] of ['Anna', 'José'].entries()) {
    await pressButtons(page, `Add name to face ${faceIndex + 1}`);
    await submitName(page, name);
  }
  await pressButtons(page, 'Close', 'More', 'Enhance', 'Crop', 'Rotate', 'Save as copy');
  await pressButtons(page, 'More', 'Compare');
  await page
    .getByRole('dialog')
    .locator(getTile(page, /enhanced/))
    .click();
  await pressButtons(page, 'Keep right');
  await expect(getButton(page, 'Info')).toBeVisible();
  await pressButtons(page, 'Close', 'Search');
  await page.getByRole('searchbox').fill('Anna José');
  await expectTiles(page, ['Friends (enhanced).jpg']);
});

test('boxes follow the zoom; detecting again keeps names and omits a removed box', async ({
  page,
  device,
}) => {
  await openFaces(page);
  const boxes = page.getByTestId('face-box');
  await pressButtons(page, 'Add name to face 1');
  await submitName(page, 'Anna');
  const { width } = (await boxes.first().boundingBox())!;
  await pressButtons(page, 'Zoom in');
  await expect
    .poll(async () => (await boxes.first().boundingBox())!.width / width)
    .toBeCloseTo(2.5);
  const shownBoxes = [
    await getShownBox(page, boxes.first()),
    await getShownBox(page, boxes.last()),
  ];
  expect(shownBoxes.map(getCenter)).toEqual(EXPECTED_CENTERS);
  await captureScreen(page, 'faces-zoomed');

  await pressButtons(page, 'Zoom out', 'Add name to face 2');
  await captureScreen(page, 'faces-naming');
  await pressButtons(page, 'Remove box');
  await expect(boxes).toHaveCount(1);
  await device.updateDrive('driveA', { isStalled: true });
  await pressButtons(page, 'Detect again');
  await expect(page.getByText('Looking for faces')).toBeVisible();
  await device.updateDrive('driveA', { isStalled: false });
  await expect(page.getByText('Looking for faces')).toBeHidden(DETECTION_TIMEOUT);
  await expect(boxes).toHaveCount(1);

  await pressButtons(page, 'Face 1: Anna', 'Remove name');
  await expect(page.getByText('Name removed')).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect(getButton(page, 'Face 1: Anna')).toBeVisible();
});

test('a missed face is added by hand while zoomed', async ({ page }) => {
  await openFaces(page, 'Sky.jpg', 'No faces found');
  await captureScreen(page, 'faces-none');
  await pressButtons(page, 'Zoom in');
  await expect
    .poll(async () => (await page.getByRole('img', { name: 'Sky.jpg' }).boundingBox())!.width)
    .toBeCloseTo(412 * 2.5);
  await pressButtons(page, 'Add face', 'Move left', 'Larger');
  const editableBox = page.getByTestId('editable-box');
  await dragFrom(editableBox, [0.5, 0.5], [-60, -90]);
  await captureScreen(page, 'faces-add');
  const { x, y, w, h } = await getShownBox(page, editableBox);
  expect(x + w / 2).toBeLessThan(0.45);
  await pressButtons(page, 'Add box');
  await submitName(page, 'José');
  const { faces, persons } = await readVaultIndex(page);
  const box = {
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    w: expect.closeTo(w),
    h: expect.closeTo(h),
  };
  expect(faces).toMatchObject([{ box, personId: persons[0].id }]);
});

test('a detector failure is shown as an error, not as "no faces"', async ({ page, context }) => {
  await context.route(/weights_manifest/, (route) => route.fulfill({ body: 'not a model' }));
  await startDetection(page, 'Friends.jpg');
  await expect(page.getByRole('alert')).toHaveText('Face detection failed.');
  await expect(page.getByText('No faces found')).toBeHidden();
  await captureScreen(page, 'faces-error');
  expect((await readVaultIndex(page)).items.some((item) => item.isFaceScanned)).toBe(false);
});

test('Find faces gives the same boxes for all eight EXIF orientations', async ({ page }) => {
  test.slow();
  const files = [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) => ({
    name: `${orientation}.jpg`,
    buffer: await createTwoFacePhoto(orientation),
  }));
  await openSeededVault(page, { files: await Promise.all(files) });
  await pressButtons(page, 'Menu', 'People', 'Find faces', 'Scan 8 photos');
  await expect(page.getByText('16 faces found')).toBeVisible({ timeout: 200_000 });
  const { items, faces } = await readVaultIndex(page);
  for (const { id, name } of items) {
    const centers = faces.filter((face) => face.itemId === id).map((face) => getCenter(face.box));
    expect(centers, name).toEqual(EXPECTED_CENTERS);
  }
});

test('a folder is scanned, faces are named together, and people are managed', async ({ page }) => {
  const files = [
    { name: 'Friends.jpg', buffer: await createTwoFacePhoto(), folderPath: ['Party'] },
    { name: 'Sofa.jpg', buffer: await openSamplePhoto(3).toBuffer(), folderPath: ['Party'] },
    await createJpeg('Sky.jpg'),
  ];
  await openSeededVault(page, { files });
  await pressButtons(page, 'Menu', 'People');
  await captureScreen(page, 'people-empty');
  await pressButtons(page, 'Find faces', 'Look in, Whole vault', 'Party, 2 items');
  await captureScreen(page, 'find-faces-start');
  await pressButtons(page, 'Scan 2 photos');
  await expect(page.getByText('5 unnamed faces')).toBeVisible(DETECTION_TIMEOUT);
  await page.getByRole('checkbox', { name: 'Face in Friends.jpg' }).last().click();
  await page.getByRole('checkbox', { name: 'Face in Sofa.jpg' }).last().click();
  await captureScreen(page, 'find-faces');
  await pressButtons(page, 'Name');
  await submitName(page, 'Anna');
  await expect(page.getByText('3 unnamed faces')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await pressButtons(page, 'Name');
  await submitName(page, 'Priya');
  await page.getByRole('checkbox').last().click();
  await pressButtons(page, 'Name', 'Priya', 'Back');
  await expect(getButton(page, 'Priya, 2 photos')).toBeVisible();
  await captureScreen(page, 'people');

  await pressButtons(page, 'Options for Anna', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Annika');
  await pressButtons(page, 'Rename', 'Priya, 2 photos');
  await captureScreen(page, 'person-photos');
  await pressButtons(page, 'More', 'Merge into another person', 'Annika, 2 photos', 'Merge');
  await expect(page.getByRole('heading', { name: 'Annika' })).toBeVisible();
  await pressButtons(page, 'More', 'Delete', 'Delete person');
  await expect(page.getByText('No people yet')).toBeVisible();
  const { items, faces } = await readVaultIndex(page);
  expect(faces.map((face) => face.personId)).toEqual(Array(5).fill(null));
  expect(items.filter((item) => !item.isFaceScanned)).toMatchObject([{ name: 'Sky.jpg' }]);
});
