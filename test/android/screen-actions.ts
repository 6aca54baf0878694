import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../support/create-test-vault';

// React Native loads its components lazily, so with a cold cache a test also compiles them.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The app's I/O also completes between two steps of a test, outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Goes from the Location picker to the empty Gallery. */
export async function createVaultThroughScreens(locationName: string | RegExp) {
  await pressButton(locationName);
  await pressButton('Create a vault');
  await fillField('Vault name', 'Family');
  await fillField('Password', TEST_PASSWORD);
  await fillField('Confirm password', TEST_PASSWORD);
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Create vault');
  await screen.findByText('Your vault is empty');
}

export async function unlockThroughScreen() {
  await screen.findByText('Vault locked');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Unlock');
}

/** Jest lays nothing out, so this gives every view that measures itself a phone's size. */
async function layOutViews() {
  const layout = { x: 0, y: 0, width: 400, height: 800 };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => {
    for (const { props } of views) props.onLayout({ nativeEvent: { layout }, persist() {} });
  });
}

/** Repeats the layout, because measured content mounts further views. */
export function waitForContent(isPresent: () => boolean) {
  return waitFor(async () => {
    await layOutViews();
    expect(isPresent()).toBe(true);
  });
}
