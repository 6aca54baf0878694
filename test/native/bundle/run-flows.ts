import { createSharpMediaDecoder } from '../../../cli/adapters/sharp-media-decoder';
import { createPhoto } from '../../../src/services/self-test/samples';
import { phone, resetPhone } from '../../android/fake-phone';
import type { NativeCheckContext } from '../native-check';
import { AppScreen } from './app-screen';
import { FLOWS } from './flows';
import { createSourceFiles } from './source-files';
import { startApp } from './start-app';

/** Throws after the first flow that fails, because each one needs the state that the last left. */
export async function runFlows(
  hostPath: string,
  bundlePath: string,
  runTest: NativeCheckContext['runTest'],
): Promise<void> {
  const files = await createSourceFiles();
  resetPhone();
  phone.native.previewBytes = await createPhoto(createSharpMediaDecoder());
  const app = await startApp(hostPath, bundlePath);
  try {
    for (const [title, runFlow] of Object.entries(FLOWS)) {
      let hasPassed = false;
      await runTest(`the app ${title}`, async () => {
        await runFlow({ app, screen: new AppScreen(app), files });
        hasPassed = true;
      });
      if (!hasPassed) throw new Error('the remaining flows did not run');
    }
  } finally {
    app.killProcess();
  }
}
