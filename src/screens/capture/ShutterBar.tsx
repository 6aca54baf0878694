import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Spinner } from '../../components/feedback/Spinner';
import { Touchable } from '../../components/primitives/Touchable';
import { useItems } from '../../hooks/vault/use-items';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';
import { ShutterButton, ShutterControls } from './ShutterControls';
import type { CameraMode, Shutter } from './use-shutter';

const SIDE_BUTTON_SIZE = 52;
/** Unsaved photos are held in memory, so a slow drive must not let them accumulate. */
const MAX_PENDING_COUNT = 8;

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
  readonly onSwitchCamera: () => void;
}

export function ShutterBar(props: ShutterBarProps): ReactElement {
  const { shutter, mode, isReady, onSwitchCamera } = props;
  const { activeMode, pendingCount } = shutter;
  const isRecording = activeMode === 'video';
  const state = isRecording ? 'recording' : mode;
  const canCapture = isReady && activeMode === null && pendingCount < MAX_PENDING_COUNT;
  return (
    <ShutterControls>
      <LastCapture shutter={shutter} />
      <ShutterButton
        state={state}
        label={t(`capture.shutter.${state}`)}
        isDisabled={shutter.isBlocked || (!isRecording && !canCapture)}
        onPress={() => shutter.pressShutter(mode)}
      />
      <IconButton
        variant="floating"
        size={SIDE_BUTTON_SIZE}
        icon="refresh-cw"
        label={t('capture.camera.switchCamera')}
        isDisabled={activeMode !== null}
        onPress={onSwitchCamera}
      />
    </ShutterControls>
  );
}
