import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import type { CameraMode } from './use-shutter';

const MODE_LABELS: Readonly<Record<CameraMode, string>> = { photo: 'Photo', video: 'Video' };

const MODES = ['photo', 'video'] as const;

interface ModeSwitchProps {
  readonly selectedMode: CameraMode;
  readonly onChange: (mode: CameraMode) => void;
}

export function ModeSwitch({ selectedMode, onChange }: ModeSwitchProps): ReactElement {
  return (
    <FloatingSurface shape="capsule" role="radiogroup" aria-label="Mode" className="flex-row px-1">
      {MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={MODE_LABELS[mode]}
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(mode)}
            className="min-h-11 justify-center py-1"
          >
            <View className={`rounded-full px-4.5 py-2 ${isSelected ? 'bg-white' : ''}`}>
              <Text
                isBold
                variant="secondary"
                tone={isSelected ? 'inverse' : 'primary'}
                maxFontSizeMultiplier={1.4}
              >
                {MODE_LABELS[mode]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </FloatingSurface>
  );
}
