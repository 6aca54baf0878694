import { findEmbeddedVideo } from '../../lib/media/metadata/embedded-video';
import { parseContent } from '../../lib/media/metadata/parse-content';
import { readPhotoTags } from '../../lib/media/metadata/photo-tags';
import { getMotionVideo, type Item, type Vault } from '../../lib/vault';
import type { RandomAccessReader } from '../../ports/byte-io';
import { MediaProcessingError } from './media-error';

/** The video of a live photo, or the range of a motion photo that holds its video. */
export async function openMotionVideo(
  vault: Vault,
  photo: Item,
): Promise<{ reader: RandomAccessReader; mime: string }> {
  const video = getMotionVideo(photo, vault);
  if (video) return { reader: await vault.openItem(video), mime: video.mime };

  const content = await vault.openItem(photo);
  try {
    const range = await parseContent(content, async (reader, head) =>
      findEmbeddedVideo(reader, await readPhotoTags(reader, head, photo.mime)),
    );
    if (!range) throw new MediaProcessingError({ code: 'motionVideoUnplayable' });
    const reader: RandomAccessReader = {
      sizeBytes: range.length,
      readRange: (offset, target) =>
        content.readRange(
          range.offset + offset,
          target.subarray(0, Math.max(0, range.length - offset)),
        ),
      close: () => content.close(),
    };
    return { reader, mime: 'video/mp4' };
  } catch (error) {
    await content.close();
    throw error;
  }
}
