import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { createRotatedPhoto } from '../support/create-media-files';
import { createTestBytes, TEST_PASSWORD } from '../support/create-test-vault';
import { ADDED_FILE, SOURCE_FILES } from './steps';

/** Fills the guest's `/input` with the files to import, the password and the bundled agent. */
export async function writeGuestInput(inputDirectory: string) {
  for (const [index, filePath] of [...SOURCE_FILES, ADDED_FILE].entries()) {
    const content = filePath.endsWith('.jpg')
      ? await createRotatedPhoto(60 + index)
          .jpeg()
          .toBuffer()
      : createTestBytes(index ** 3 * 101, index);
    mkdirSync(path.join(inputDirectory, path.dirname(filePath)), { recursive: true });
    writeFileSync(path.join(inputDirectory, filePath), content);
  }
  writeFileSync(path.join(inputDirectory, 'password'), TEST_PASSWORD);
  symlinkSync('/checkout/node_modules', path.join(inputDirectory, 'node_modules'));
  await build({
    entryPoints: [path.join(__dirname, 'guest/agent.ts')],
    outfile: path.join(inputDirectory, 'agent.cjs'),
    bundle: true,
    platform: 'node',
    external: ['sharp', 'sodium-native'],
  });
}
