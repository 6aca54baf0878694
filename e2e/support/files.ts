import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { StorageArea } from '../../dev/adapters/storage/opfs-storage';
import { createRandom } from '../../test/support/random';
import { listFilePaths } from '../../test/support/directories';
import { openApp } from './app';
import { connectDevice } from './device';

/** The shape that Playwright's file chooser accepts. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface JpegOptions {
  /** `YYYY-MM-DDTHH:mm:ss`, written as EXIF `DateTimeOriginal`. */
  capturedAt?: string;
  width?: number;
  height?: number;
  /** Equal seeds give the same picture at any size. Default: the name. */
  seed?: string;
}

/** A JPEG of smooth random colours. */
export async function createJpeg(name: string, options: JpegOptions = {}): Promise<TestFile> {
  const { capturedAt, width = 800, height = 600, seed = name } = options;
  const random = createRandom(seed);
  const samples = Uint8Array.from({ length: 6 * 5 * 3 }, () => random.getNumber(0, 256));
  const image = sharp(samples, { raw: { width: 6, height: 5, channels: 3 } });
  if (capturedAt) {
    const DateTimeOriginal = capturedAt.replaceAll('-', ':').replace('T', ' ');
    image.withExif({ IFD2: { DateTimeOriginal } });
  }
  const buffer = await image.resize(width, height, { fit: 'fill' }).jpeg().toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Clicks `trigger`, and answers the picker with files, file paths or one directory path. */
export async function pickFiles(
  trigger: Locator,
  files: readonly TestFile[] | readonly string[] | string,
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(files);
}

/** Sends files through the Share menu: to the running app, or to a new process. */
export async function shareFiles(
  page: Page,
  files: readonly TestFile[],
  { isColdStart = false } = {},
): Promise<void> {
  await page.evaluate(
    ({ method, payloads }) =>
      window.deviceControls![method](
        payloads.map(({ bytes, name, type }) => new File([bytes], name, { type })),
      ),
    {
      method: isColdStart ? ('saveLaunchShare' as const) : ('shareFiles' as const),
      payloads: files.map(({ buffer, name, mimeType }) => ({
        bytes: new Uint8Array(buffer),
        name,
        type: mimeType,
      })),
    },
  );
  if (isColdStart) await openApp(page);
}

/** Copies the contents of `sourceDirectory` to the root of a simulated drive. */
export async function copyToDrive(
  page: Page,
  sourceDirectory: string,
  area: StorageArea = 'driveA',
): Promise<void> {
  const copies = listFilePaths(sourceDirectory).map(async (filePath) => {
    const drivePath = path.relative(sourceDirectory, filePath).replaceAll(path.sep, '/');
    await connectDevice(page).writeFile(area, drivePath, new Uint8Array(await readFile(filePath)));
  });
  await Promise.all(copies);
}

/**
 * Copies every file of a simulated drive into `outputDirectory`. The app can still be writing, for
 * example thumbnails, so the drive is read again until its listing is the same before and after.
 */
export async function copyFromDrive(
  page: Page,
  outputDirectory: string,
  area: StorageArea = 'driveA',
): Promise<void> {
  const device = connectDevice(page);
  const contentsByPath = new Map<string, Uint8Array>();
  await expect(async () => {
    contentsByPath.clear();
    const files = await device.listFiles(area);
    for (const file of files) contentsByPath.set(file.path, await device.readFile(area, file.path));
    expect(await device.listFiles(area)).toEqual(files);
  }).toPass({ timeout: 60_000 });
  for (const [drivePath, content] of contentsByPath) {
    const filePath = path.join(outputDirectory, drivePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
