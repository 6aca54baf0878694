import { act, screen, waitFor } from '@testing-library/react-native';
import { getSession, renderUnlockedApp } from '../../../test/android/render-android-app';
import { getSurroundingCells } from './town-list';

test('a lock discards the cells around the places that were looked up', async () => {
  await renderUnlockedApp();
  const getParisCell = () => getSurroundingCells(48.86, 2.35)[4];
  const cachedCell = getParisCell();
  expect(getParisCell()).toBe(cachedCell);

  await act(async () => getSession().lockVault());
  await screen.findByText('Vault locked');
  await waitFor(() => expect(getParisCell() === cachedCell).toBe(false));
});
