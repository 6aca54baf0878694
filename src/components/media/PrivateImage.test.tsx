import { Image } from 'expo-image';
import { clearImageCache } from './PrivateImage';

test('a bitmap whose view is dropped after clearImageCache is also cleared', async () => {
  jest.useFakeTimers();
  const cachedBitmaps = new Set(['scrolled past']);
  jest.spyOn(Image, 'clearMemoryCache').mockImplementation(async () => {
    cachedBitmaps.clear();
    return true;
  });
  await clearImageCache();
  expect(cachedBitmaps.size).toBe(0);

  cachedBitmaps.add('on screen at the lock');
  jest.runAllTimers();
  expect(cachedBitmaps.size).toBe(0);
});
