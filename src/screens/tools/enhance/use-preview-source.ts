import { Skia, type SkImage, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../../hooks/app/use-platform';
import { useSession } from '../../../hooks/session/use-session';
import { getPixelCount } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { Size } from '../../../lib/geometry';
import { estimateColorGains, type ChannelGains } from '../../../lib/media/enhance/color-cast';
import { compileEnhanceEffect, createSkiaImage } from '../../../lib/media/enhance/enhance-shader';
import type { Item } from '../../../lib/vault';
import { checkEnhanceLimit } from '../../../services/enhance/enhance-error';
import { decodePhoto, type PhotoSource } from '../../../services/media/decode-photo';

const PREVIEW_PIXEL_COUNT = 3_000_000;
/** Keeps a panorama's preview within the texture size of every supported phone. */
const MAX_PREVIEW_EDGE = 4000;

export interface PreviewSource {
  readonly image: SkImage;
  readonly effect: SkRuntimeEffect;
  readonly imageSize: Size;
  /** Upright size of the photo at full resolution. */
  readonly photoSize: Size;
  readonly colorGains: ChannelGains;
}

async function createPreviewSource(
  source: PhotoSource,
  item: Item,
  isLowRam: boolean,
): Promise<PreviewSource> {
  checkEnhanceLimit(getPixelCount(item), isLowRam);
  let image = await decodePhoto(source, item, PREVIEW_PIXEL_COUNT);
  checkEnhanceLimit(image.sourceWidth * image.sourceHeight, isLowRam);
  const edgeScale = MAX_PREVIEW_EDGE / Math.max(image.width, image.height);
  if (edgeScale < 1) {
    image = await decodePhoto(source, item, Math.ceil(image.width * image.height * edgeScale ** 2));
  }
  const imageSize = { width: image.width, height: image.height };
  return {
    imageSize,
    photoSize: { width: image.sourceWidth, height: image.sourceHeight },
    colorGains: estimateColorGains(image),
    effect: compileEnhanceEffect(Skia),
    image: createSkiaImage(Skia, image, { x: 0, y: 0, ...imageSize }),
  };
}

interface PreviewState {
  readonly source?: PreviewSource;
  readonly error?: unknown;
}

/** Decodes the preview of the photo, and releases its pixels on unmount. */
export function usePreviewSource(itemId: string): PreviewState {
  const session = useSession();
  const { mediaDecoder, device } = usePlatform();
  const [state, setState] = useState<PreviewState>({});

  useEffect(() => {
    const { vault } = session;
    const item = vault.getItem(itemId);
    if (!item) return;
    let isMounted = true;
    const loading = session
      .runOperation({ title: null }, ({ signal }) =>
        createPreviewSource({ vault, mediaDecoder, signal }, item, device.isLowRam()),
      )
      .then(
        (source): PreviewState => ({ source }),
        (error: unknown): PreviewState => ({ error }),
      );
    void loading.then((result) => isMounted && setState(result));
    return () => {
      isMounted = false;
      setState({});
      void loading.then(({ source }) => {
        source?.image.dispose();
        source?.effect.dispose();
      });
    };
  }, [device, itemId, mediaDecoder, session]);

  return state;
}
