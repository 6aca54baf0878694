import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { createErrorRecorder } from '../../lib/error-log';

const VIEW_RELEASE_DELAY_MS = 1000;

interface PrivateImageProps extends Omit<
  ImageProps,
  'source' | 'placeholder' | 'cachePolicy' | 'alt' | 'className'
> {
  readonly uri: string | null;
  /** Omit it where the surrounding control has the label. */
  readonly label?: string;
}

/** The app's only use of expo-image, whose default cache would write decrypted images to disk. */
export function PrivateImage({ uri, label = '', ...imageProps }: PrivateImageProps): ReactElement {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      {...imageProps}
      source={uri === null ? null : { uri }}
      cachePolicy="memory"
    />
  );
}

export async function clearImageCache(): Promise<void> {
  // A bitmap enters the cache when its native view is dropped: a frame after the unmount, or on
  // return from the background, where Android pauses both view updates and this timer.
  setTimeout(
    () => void Image.clearMemoryCache().catch(createErrorRecorder('clearImageCache')),
    VIEW_RELEASE_DELAY_MS,
  );
  await Image.clearMemoryCache();
}
