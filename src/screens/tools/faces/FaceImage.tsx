import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { PrivateImage } from '../../../components/media/PrivateImage';
import { getRotatedStyle } from '../../../components/media/RotatedView';
import { useItem } from '../../../hooks/vault/use-item';
import { usePlatform } from '../../../hooks/app/use-platform';
import { useSession } from '../../../hooks/session/use-session';
import { useThumbnailUri } from '../../../hooks/vault/use-thumbnail-uri';
import { createErrorRecorder } from '../../../lib/error-log';
import type { FaceTag, Item } from '../../../lib/vault';
import { getFaceCropBox, loadFaceCrop } from '../../../services/faces/face-crops';

/** Tiles that scroll past sooner than this start no read. */
const LOAD_DELAY_MS = 150;

function useFaceCropUri(face: FaceTag, item: Item | undefined): string | null {
  const session = useSession();
  const { mediaDecoder } = usePlatform();
  const [crop, setCrop] = useState<{ faceId: string; uri: string }>();
  const uri = crop?.faceId === face.id ? crop.uri : null;

  useEffect(() => {
    if (!item || uri !== null) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      loadFaceCrop(session, mediaDecoder, { face, item }, controller.signal).then(
        (cropUri) => controller.signal.aborted || setCrop({ faceId: face.id, uri: cropUri }),
        // The crop from the thumbnail stays; opening the photo reports the cause.
        createErrorRecorder('loadFaceCrop'),
      );
    }, LOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [face, item, mediaDecoder, session, uri]);

  return uri;
}

interface FaceLayersProps {
  readonly face: FaceTag;
  readonly size: number;
}

function FaceLayers({ face, size }: FaceLayersProps): ReactElement {
  const item = useItem(face.itemId);
  const thumbnailUri = useThumbnailUri(item);
  const cropUri = useFaceCropUri(face, item);
  const box = getFaceCropBox(face.box, { width: item?.width ?? 1, height: item?.height ?? 1 });
  const width = size / box.w;
  const height = size / box.h;
  return (
    <View style={getRotatedStyle({ width: size, height: size }, item?.rotation ?? 0)}>
      <PrivateImage
        uri={thumbnailUri}
        recyclingKey={face.id}
        contentFit="fill"
        style={{ position: 'absolute', left: -box.x * width, top: -box.y * height, width, height }}
      />
      {cropUri !== null && <PrivateImage uri={cropUri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

interface FaceImageProps {
  readonly face: FaceTag | null;
  readonly size: number;
  readonly isSquare?: boolean;
}

/** Decorative. The face is cut from the thumbnail at once, and then from the photo. */
export function FaceImage({ face, size, isSquare }: FaceImageProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-fill ${isSquare ? '' : 'rounded-full'}`}
      style={{ width: size, height: size, pointerEvents: 'none' }}
    >
      {face ? <FaceLayers face={face} size={size} /> : <Icon name="user" tone="secondary" />}
    </View>
  );
}
