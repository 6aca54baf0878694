import { createRotatedPhoto } from '../../../../test/support/create-media-files';
import { trimErasedContent } from './trim-erased-content';

test.each([
  ['png', 0],
  ['jpeg', 0xff],
] as const)(
  'cuts a %s filled with byte %d, and leaves an intact one whole',
  async (format, byte) => {
    const photo = await createRotatedPhoto(60, 40).toFormat(format).toBuffer();
    const erasedPhoto = Buffer.concat([photo.subarray(0, 40), Buffer.alloc(100_000, byte)]);
    expect(trimErasedContent(erasedPhoto).length).toBeLessThan(10_000);
    expect(trimErasedContent(photo)).toHaveLength(photo.length);
    expect(trimErasedContent(photo.subarray(0, 3))).toHaveLength(3);
  },
);
