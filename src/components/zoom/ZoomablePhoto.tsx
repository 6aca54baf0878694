import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../hooks/vault/use-media-uri';
import { useThumbnailUri } from '../../hooks/vault/use-thumbnail-uri';
import type { ZoomState } from './use-zoom-state';
import type { Size } from '../../lib/geometry';
import { getRotatedSize } from '../../lib/media/rotation';
import type { Item } from '../../lib/vault';
import { getDetailScale } from '../../lib/viewer/detail-scale';
import { PrivateImage } from '../media/PrivateImage';
import { getRotatedStyle } from '../media/RotatedView';
import { Spinner } from '../feedback/Spinner';
import { UnavailableItem } from '../media/UnavailableItem';
import { ZoomableView } from './ZoomableView';
import { t } from '../../messages/translate';

const MIN_DETAIL_SCALE = 1.1;
/** Shown on white, as their thumbnails are, so that dark lines on transparency stay visible. */
const TRANSPARENT_MIMES = ['image/png', 'image/gif', 'image/webp'];

interface DetailLayerProps {
  readonly uri: string;
  readonly sourceSize: Size;
  readonly contentSize: Size;
}

/** expo-image decodes at its view's size, so this view is laid out larger and scaled back down. */
function DetailLayer({ uri, sourceSize, contentSize }: DetailLayerProps): ReactElement | null {
  const { width, height } = contentSize;
  const density = PixelRatio.get();
  const scale = getDetailScale(sourceSize, { width: width * density, height: height * density });
  if (scale < MIN_DETAIL_SCALE) return null;
  return (
    <PrivateImage
      uri={uri}
      contentFit="contain"
      style={{
        position: 'absolute',
        left: (width * (1 - scale)) / 2,
        top: (height * (1 - scale)) / 2,
        width: width * scale,
        height: height * scale,
        transform: [{ scale: 1 / scale }],
      }}
    />
  );
}

interface ZoomablePhotoProps {
  readonly item: Item;
  readonly zoomState: ZoomState;
  readonly isGestureEnabled?: boolean;
  /** Shows only the thumbnail, and cancels or releases the full photo. */
  readonly isThumbnailOnly?: boolean;
  /** Keeps TalkBack from reading the file name, where another view describes the photo. */
  readonly isLabelledElsewhere?: boolean;
  readonly onTap?: () => void;
  /** Loading ends when the full photo is decoded, or cannot be shown. */
  readonly onLoadingChange?: (isLoading: boolean) => void;
  /** Offered if the photo cannot be shown. */
  readonly onExport?: () => void;
  /** Rendered outside the zoomed area, unless the photo cannot be shown. */
  readonly controls?: ReactNode;
  /** Overlays, laid out and zoomed as in `ZoomableView`, over the rotated photo. */
  readonly children?: ReactNode | ((contentSize: Size) => ReactNode);
}

function PhotoLayers({
  item,
  isThumbnailOnly = false,
  isLabelledElsewhere,
  onLoadingChange,
  onExport,
  controls,
  children,
  ...zoomProps
}: ZoomablePhotoProps): ReactElement {
  const thumbnailUri = useThumbnailUri(item);
  const { uri, error } = useMediaUri(isThumbnailOnly ? null : item);
  const [decoded, setDecoded] = useState<(Size & { uri: string; isAnimated?: boolean }) | null>(
    null,
  );
  const [failedUri, setFailedUri] = useState<string>();
  const isUnavailable = error !== null || uri === failedUri;
  const isDecoded = decoded !== null && decoded.uri === uri;
  const isLoading = !isUnavailable && !isDecoded;
  useEffect(() => onLoadingChange?.(isLoading), [isLoading, onLoadingChange]);

  if (isUnavailable) return <UnavailableItem item={item} error={error} onExport={onExport} />;

  const { width, height, rotation } = item;
  const sourceSize = width && height ? { width, height } : (decoded ?? { width: 1, height: 1 });
  const rotatedSize = getRotatedSize(sourceSize, rotation);
  const backgroundClass = isDecoded && TRANSPARENT_MIMES.includes(item.mime) ? 'bg-white' : '';
  return (
    <>
      <ZoomableView {...zoomProps} aspectRatio={rotatedSize.width / rotatedSize.height}>
        {(contentSize) => (
          <>
            <View
              importantForAccessibility={isLabelledElsewhere ? 'no-hide-descendants' : 'auto'}
              className={`items-center justify-center ${backgroundClass}`}
              style={[getRotatedStyle(contentSize, rotation), { pointerEvents: 'none' }]}
            >
              {!isDecoded && thumbnailUri === null && (
                <Spinner size="large" label={t('common.loading')} />
              )}
              {!isDecoded && thumbnailUri !== null && (
                <PrivateImage
                  uri={thumbnailUri}
                  contentFit="fill"
                  style={StyleSheet.absoluteFill}
                />
              )}
              {uri !== null && (
                <PrivateImage
                  uri={uri}
                  label={item.name}
                  contentFit="contain"
                  loading="eager"
                  onLoad={({ source }) => setDecoded({ ...source, uri })}
                  onError={() => setFailedUri(uri)}
                  style={StyleSheet.absoluteFill}
                />
              )}
              {isDecoded && !decoded.isAnimated && zoomProps.zoomState.isZoomed && (
                <DetailLayer
                  uri={decoded.uri}
                  sourceSize={sourceSize}
                  contentSize={getRotatedSize(contentSize, rotation)}
                />
              )}
            </View>
            {typeof children === 'function' ? children(contentSize) : children}
          </>
        )}
      </ZoomableView>
      {controls}
    </>
  );
}

/** A photo in a `ZoomableView`: its thumbnail at once, then the photo, in more detail if zoomed. */
export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  return <PhotoLayers key={props.item.id} {...props} />;
}
