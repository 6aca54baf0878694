import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Icon } from '../../components/primitives/Icon';
import { Notice } from '../../components/feedback/Notice';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { PrivateImage } from '../../components/media/PrivateImage';
import { RotatedView } from '../../components/media/RotatedView';
import { Slider } from '../../components/controls/Slider';
import { Text } from '../../components/primitives/Text';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useItem } from '../../hooks/vault/use-item';
import { useItems } from '../../hooks/vault/use-items';
import { useMediaUri } from '../../hooks/vault/use-media-uri';
import { useThumbnailUri } from '../../hooks/vault/use-thumbnail-uri';
import { useToast } from '../../hooks/feedback/use-toast';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { getDisplayedSize } from '../../lib/media/rotation';
import type { Item } from '../../lib/vault';
import { formatPercentage } from '../../messages/format';
import { t } from '../../messages/translate';
import { Camera } from './Camera';
import { useShutter } from './use-shutter';

const DEFAULT_OPACITY_PERCENT = 40;

function getSubtitle(source: Item | undefined, isLandscape: boolean): string {
  if (!source) return t('capture.trace.sourceDeleted');
  const { width = 0, height = 0 } = getDisplayedSize(source) ?? {};
  if (width === height || width > height === isLandscape) return source.name;
  return isLandscape ? t('capture.trace.holdUpright') : t('capture.trace.turnSideways');
}

export function TraceScreen({ route, navigation }: VaultScreenProps<'Trace'>): ReactElement {
  const { itemId } = route.params;
  const source = useItem(itemId);
  const { showError } = useToast();
  const shutter = useShutter({ folderId: source?.folderId ?? null, tracedItemId: itemId });
  const [lastCapture] = useItems({ type: 'ids', ids: shutter.itemIds });
  const [opacityPercent, setOpacityPercent] = useState(DEFAULT_OPACITY_PERCENT);
  const [isDecodable, setIsDecodable] = useState(true);
  const thumbnailUri = useThumbnailUri(source);
  const { uri, error } = useMediaUri(isDecodable ? source : null);
  useEffect(() => {
    if (error !== null) showError(error);
  }, [error, showError]);

  const controls = (
    <PassThroughView className="flex-1 gap-3">
      {!isDecodable && (
        <Notice
          message={
            source?.thumbLength ? t('capture.trace.thumbnailOverlay') : t('capture.trace.noOverlay')
          }
        />
      )}
      {lastCapture && source?.deletedAt === null && (
        <FloatingSurface shape="capsule" className="ml-[52px] self-center">
          <Button
            variant="plain"
            icon="columns"
            label={t('capture.trace.compare')}
            isDisabled={shutter.pendingCount > 0}
            onPress={() =>
              navigation.push('Compare', { leftItemId: itemId, rightItemId: lastCapture.id })
            }
          />
        </FloatingSurface>
      )}
      <FloatingSurface shape="capsule" className="flex-row items-center gap-2 px-4">
        <Icon name="layers" size={18} tone="secondary" />
        <Slider
          label={t('capture.trace.opacity')}
          className="flex-1"
          minimumValue={0}
          maximumValue={100}
          value={opacityPercent}
          onChange={setOpacityPercent}
        />
        <Text isMono variant="footnote" className="min-w-8 text-right">
          {formatPercentage(opacityPercent / 100)}
        </Text>
      </FloatingSurface>
    </PassThroughView>
  );

  return (
    <Camera
      title={t('capture.trace.title')}
      subtitle={getSubtitle(source, useIsLandscape())}
      shutter={shutter}
      controls={controls}
      overlay={
        <RotatedView rotation={source?.rotation ?? 0}>
          <PrivateImage
            uri={uri ?? thumbnailUri}
            label={t('capture.trace.overlay')}
            contentFit="contain"
            onError={() => setIsDecodable(false)}
            style={[StyleSheet.absoluteFill, { opacity: opacityPercent / 100 }]}
          />
        </RotatedView>
      }
    />
  );
}
