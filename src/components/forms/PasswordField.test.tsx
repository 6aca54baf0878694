import { readFileSync } from 'node:fs';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { phone } from '../../../test/android/fake-phone';
import { PlatformContext } from '../../hooks/app/use-platform';
import { createAndroidPlatform } from '../../platform/create-android-platform';
import { EMPTY_NEW_PASSWORD, NewPasswordFields } from './NewPasswordFields';
import { TextPrompt } from '../sheets/TextPrompt';

const KOTLIN_PATH =
  'modules/vault-native/android/src/main/java/expo/modules/vaultnative/system/Credentials.kt';

function PasswordForms(): ReactElement {
  const [value, setValue] = useState(EMPTY_NEW_PASSWORD);
  return (
    <>
      <NewPasswordFields isReplacement value={value} onChange={setValue} />
      <TextPrompt isPassword label="Prompted secret" submitLabel="Open" onClose={() => {}} />
    </>
  );
}

const listFieldProps = () =>
  screen.getAllByLabelText(/new password$|secret$/i).map(({ props }) => props);

beforeEach(async () => {
  await renderAsync(
    <PlatformContext value={createAndroidPlatform()}>
      <PasswordForms />
    </PlatformContext>,
  );
});

test.each([
  ['the app leaves the foreground', () => phone.setAppState('background')],
  ['the screen turns off', () => phone.native.emitEvent('onScreenOff')],
])('every field clears and hides itself when %s', (_name, leaveApp) => {
  for (const field of screen.getAllByLabelText(/new password$|secret$/i))
    fireEvent.changeText(field, 'typed');
  for (const button of screen.getAllByLabelText('Show password')) fireEvent.press(button);
  act(() => phone.setAppState('active'));
  expect(listFieldProps()).toMatchObject(Array(3).fill({ value: 'typed', secureTextEntry: false }));

  act(leaveApp);
  expect(listFieldProps()).toMatchObject(Array(3).fill({ value: '', secureTextEntry: true }));
});

test('every field has the id prefix by which Kotlin finds its view', () => {
  const [, idPrefix] = /ID_PREFIX = "(.+)"/.exec(readFileSync(KOTLIN_PATH, 'utf8'))!;
  expect(listFieldProps().map(({ id }) => id.startsWith(idPrefix))).toEqual([true, true, true]);
});
