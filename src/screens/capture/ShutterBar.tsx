import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { Spinner } from '../../components/feedback/Spinner';
import { Touchable } from '../../components/primitives/Touchable';
import { useItems } from '../../hooks/vault/use-items';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';
import type { CameraMode, Shutter } from './use-shutter';

const SIDE_BUTTON_SIZE = 52;
/** Unsaved photos are held in memory, so a slow drive must not let them accumulate. */
const MAX_PENDING_COUNT = 8;

const SHUTTER_CLASSES = {
  photo: 'h-[58px] w-[58px] rounded-full bg-white',
  video: 'h-[58px] w-[58px] rounded-full bg-danger',
  recording: 'h-7 w-7 rounded-control bg-danger',
};

function LastCapture({ shutter }: { readonly shutter: Shutter }): ReactElement {
  const { itemIds, activeMode, pendingCount } = shutter;
  const navigation = useVaultNavigation();
  const query = { type: 'ids', ids: itemIds } as const;
  const [item] = useItems(query);
  return (
    <View style={{ width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE }}>
      {item && (
        <Touchable
          aria-label={t('capture.camera.openLast')}
          isDisabled={activeMode !== null}
          onPress={() => navigation.push('Viewer', { query, itemId: item.id })}
          className="overflow-hidden rounded-tile border-2 border-white"
        >
          <ItemThumbnail item={item} size={SIDE_BUTTON_SIZE - 4} hasBadges={false} />
        </Touchable>
      )}
      {pendingCount > (activeMode === null ? 0 : 1) && (
        <View className="absolute inset-0 items-center justify-center rounded-tile bg-scrim">
          <Spinner label={t('capture.camera.saving')} />
        </View>
      )}
    </View>
  );
}

interface ShutterBarProps {
  readonly shutter: Shutter;
  readonly mode: CameraMode;
  readonly isReady: boolean;
  readonly isVertical: boolean;
  readonly onSwitchCamera: () => void;
}

export function ShutterBar(props: ShutterBarProps): ReactElement {
  const { shutter, mode, isReady, isVertical, onSwitchCamera } = props;
  const { activeMode, pendingCount } = shutter;
  const isRecording = activeMode === 'video';
  const state = isRecording ? 'recording' : mode;
  const canCapture = isReady && activeMode === null && pendingCount < MAX_PENDING_COUNT;
  return (
    <PassThroughView
      className={`items-center justify-evenly ${isVertical ? 'flex-1 flex-col-reverse' : 'flex-row'}`}
    >
      <LastCapture shutter={shutter} />
      <Touchable
        aria-label={t(`capture.shutter.${state}`)}
        isDisabled={shutter.isBlocked || (!isRecording && !canCapture)}
        onPress={() => shutter.pressShutter(mode)}
        className="h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white bg-scrim"
      >
        <View className={SHUTTER_CLASSES[state]} />
      </Touchable>
      <IconButton
        variant="floating"
        size={SIDE_BUTTON_SIZE}
        icon="refresh-cw"
        label={t('capture.camera.switchCamera')}
        isDisabled={activeMode !== null}
        onPress={onSwitchCamera}
      />
    </PassThroughView>
  );
}
