import { phone } from '../../test/android/fake-phone';
import { createAndroidPlatform } from './create-android-platform';

const IMAGE = { width: 40, height: 80, pixels: new Uint8Array(40 * 80 * 4) };

test('boxes are fractions of the image, and the bitmap is closed', async () => {
  jest
    .spyOn(phone.native, 'recognizeText')
    .mockResolvedValueOnce([
      { edges: [10, 20, 40, 60], words: [{ text: 'Deed', edges: [10, 20, 30, 40] }] },
    ]);
  expect(await createAndroidPlatform().textRecognizer.recognizeText(IMAGE)).toEqual([
    {
      box: { x: 0.25, y: 0.25, w: 0.75, h: 0.5 },
      words: [{ text: 'Deed', box: { x: 0.25, y: 0.25, w: 0.5, h: 0.25 } }],
    },
  ]);
  expect(phone.native.bitmaps.size).toBe(0);
});

test.each([
  [['en-GB', 'ja-JP'], true],
  [['en-GB'], false],
])('with the languages %j, includesJapanese is %s', async (languageTags, includesJapanese) => {
  phone.setLanguages(languageTags);
  const recognizeText = jest.spyOn(phone.native, 'recognizeText');
  await createAndroidPlatform().textRecognizer.recognizeText(IMAGE);
  expect(recognizeText).toHaveBeenLastCalledWith(expect.any(Number), includesJapanese);
});

test('a failure of ML Kit rejects, and the bitmap is closed', async () => {
  jest.spyOn(phone.native, 'recognizeText').mockRejectedValueOnce(new Error('MlKitException'));
  await expect(createAndroidPlatform().textRecognizer.recognizeText(IMAGE)).rejects.toThrow(
    'MlKitException',
  );
  expect(phone.native.bitmaps.size).toBe(0);
});

test('an image that is too small for ML Kit has no text, so that it is not read again', async () => {
  const image = { width: 40, height: 31, pixels: new Uint8Array(40 * 31 * 4) };
  phone.native.recognizedText = 'Deed';
  expect(await createAndroidPlatform().textRecognizer.recognizeText(image)).toEqual([]);
});
