import { phone } from '../../test/android/fake-phone';
import { createAndroidPlatform } from './create-android-platform';

const IMAGE = { width: 40, height: 20, pixels: new Uint8Array(40 * 20 * 4) };

test('boxes are fractions of the image, and the bitmap is closed', async () => {
  jest
    .spyOn(phone.native, 'recognizeText')
    .mockResolvedValueOnce([
      { edges: [10, 5, 40, 15], words: [{ text: 'Deed', edges: [10, 5, 30, 10] }] },
    ]);
  expect(await createAndroidPlatform().textRecognizer.recognizeText(IMAGE)).toEqual([
    {
      box: { x: 0.25, y: 0.25, w: 0.75, h: 0.5 },
      words: [{ text: 'Deed', box: { x: 0.25, y: 0.25, w: 0.5, h: 0.25 } }],
    },
  ]);
  expect(phone.native.bitmaps.size).toBe(0);
});

test('a failure of ML Kit rejects, and the bitmap is closed', async () => {
  jest.spyOn(phone.native, 'recognizeText').mockRejectedValueOnce(new Error('MlKitException'));
  await expect(createAndroidPlatform().textRecognizer.recognizeText(IMAGE)).rejects.toThrow(
    'MlKitException',
  );
  expect(phone.native.bitmaps.size).toBe(0);
});
