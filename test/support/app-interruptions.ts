import type { startTestApp } from './start-test-app';

type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Each resolves to the app that is to be unlocked next. */
export const APP_INTERRUPTIONS: Record<string, (app: TestApp) => Promise<TestApp>> = {
  'the screen turns off': async (app) => {
    app.platform.appLifecycle.emitEvent('screenOff');
    await app.controller.refreshStatus();
    return app;
  },
  'the drive is unplugged': (app) => app.unplugDrive().then(() => app),
  'the process is killed': (app) => app.killAndRestart(),
};
