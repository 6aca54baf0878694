import { act, screen } from '@testing-library/react-native';
import { phone } from '../../../test/android/fake-phone';
import { renderUnlockedApp } from '../../../test/android/render-android-app';

test('the vault stays covered behind a picker until the lock policy has run', async () => {
  const { session } = await renderUnlockedApp();
  const listCovers = () => screen.queryAllByTestId(/-cover$/).map(({ props }) => props.testID);
  void session.runSystemUi(() => new Promise(() => {}));

  act(() => phone.setAppState('background'));
  expect(listCovers()).toEqual(['background-cover']);
  act(() => phone.setAppState('active'));
  expect(listCovers()).toEqual([]);

  act(() => phone.setAppState('background'));
  // A frozen process receives no timer event.
  const resumeMs = phone.native.getElapsedMs() + 3_600_000;
  jest.spyOn(phone.native, 'getElapsedMs').mockReturnValue(resumeMs);
  act(() => phone.setAppState('active'));
  expect(listCovers()).toEqual(['lock-cover']);
  await screen.findByText('Vault locked');
});
