import { execFileSync } from 'node:child_process';
import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { renderUnlockedApp } from '../test/android/render-android-app';
import { pressButton, unlockThroughScreen } from '../test/android/screen-actions';
import { createDeferred } from '../test/support/start-test-app';
import { colors, MONO_FONT_FAMILY } from './theme';

// The style sheet that Metro gives the phone, where NativeWind and not a browser resolves it.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'src/global.css'],
  { env: { ...process.env, NATIVEWIND_OS: 'android' }, encoding: 'utf8', stdio: 'pipe' },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css);
  // Each sheet warns that its scroll view has no native handle.
  jest
    .spyOn(console, 'warn')
    .mockImplementation((message) => expect(message).toMatch('node handle'));
});
afterEach(() => jest.restoreAllMocks());

test('classes resolve to the tokens of the system, always-dark and chosen schemes', async () => {
  const { navigation } = await renderUnlockedApp();
  const getButton = (name) => screen.getByRole('button', { name });
  expect(getButton('Import')).toHaveStyle({
    backgroundColor: colors.light.accent,
    minHeight: 48,
    borderRadius: 6,
  });
  expect(screen.getByText('Family')).toHaveStyle({
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
  });

  await act(async () => navigation.navigate('Camera', { folderId: null }));
  expect(getButton('Close')).toHaveStyle({ backgroundColor: colors.dark.floating });
  await pressButton('Close');

  await act(async () => navigation.navigate('Settings'));
  expect(getButton('Back')).toHaveStyle({ backgroundColor: colors.light.surface, width: 44 });
  expect(await screen.findByText('0 B used')).toHaveStyle({ fontFamily: MONO_FONT_FAMILY });
  await pressButton('Appearance, System');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));
  expect(getButton('Back')).toHaveStyle({ backgroundColor: colors.dark.surface });
  await pressButton('Appearance, Dark');
  expect(screen.getAllByLabelText('Dismiss', { hidden: true })[0]).toHaveStyle({
    backgroundColor: colors.dark.scrim,
  });
});

test('the back button closes a sheet before it leaves the screen', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  await renderUnlockedApp();
  await pressButton('Menu');
  await pressButton('Settings');
  await pressButton(/^Auto-lock/);
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();

  await pressBack();
  expect(screen.queryByText('Immediately')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByText('Your vault is empty')).toBeNull();
  await pressBack();
  expect(screen.getByText('Your vault is empty')).toBeOnTheScreen();
});

test('an opaque Unlock screen covers the vault while a lock handler runs', async () => {
  const { session } = await renderUnlockedApp();
  const handler = createDeferred();
  session.addLockHandler(() => handler.promise);
  await act(async () => session.lockVault());
  expect(screen.getByTestId('lock-cover')).toHaveStyle({
    backgroundColor: colors.light.background,
    position: 'absolute',
    inset: 0,
  });
  expect(screen.queryByText('Family')).toBeNull();
  expect(screen.queryByText('Family', { hidden: true })).not.toBeNull();

  handler.resolve();
  await waitForElementToBeRemoved(() => screen.queryByText('Family', { hidden: true }));
  await pressButton('Show password');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    keyboardType: 'visible-password',
    autoCorrect: false,
    importantForAutofill: 'no',
  });
});

test('a rendering error locks the vault, and Restart leads to Unlock', async () => {
  const { session, navigation } = await renderUnlockedApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(session.vault, 'getEraseThreshold').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  await act(async () => navigation.navigate('Settings'));
  expect(session.signal.aborted).toBe(true);

  await pressButton('Restart');
  await unlockThroughScreen();
  expect(await screen.findByText('Your vault is empty')).toBeOnTheScreen();
});
