import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { t } from '../../messages/translate';
import type { CameraMode } from './use-shutter';

const MODES = ['photo', 'video'] as const;

interface ModeSwitchProps {
  readonly selectedMode: CameraMode;
  readonly onChange: (mode: CameraMode) => void;
}

export function ModeSwitch({ selectedMode, onChange }: ModeSwitchProps): ReactElement {
  return (
    <FloatingSurface
      shape="capsule"
      role="radiogroup"
      aria-label={t('capture.camera.mode')}
      className="flex-row px-1"
    >
      {MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        const label = t(`capture.mode.${mode}`);
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={label}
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
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </FloatingSurface>
  );
}
