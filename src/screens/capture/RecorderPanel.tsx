import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/primitives/Text';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { formatDuration } from '../../messages/format';
import { t } from '../../messages/translate';
import { useDoubleTapGuard } from './use-double-tap-guard';
import type { Microphone } from './use-microphone';

const METER_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

function LevelMeter({ levels, status }: Microphone): ReactElement {
  const colors = useThemeColors();
  const backgroundColor = status === 'recording' ? colors.accent : colors.border;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('capture.recorder.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.max(...levels) * 100)}
      className="w-full max-w-80 flex-row items-center justify-between"
      style={{ height: METER_HEIGHT }}
    >
      {levels.map((level, levelIndex) => (
        <View
          key={levelIndex}
          className="w-1 rounded-full"
          style={{ backgroundColor, height: Math.max(MIN_BAR_HEIGHT, level ** 2 * METER_HEIGHT) }}
        />
      ))}
    </View>
  );
}

function LabeledButton(buttonProps: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <>
      <View className="h-20 justify-center">
        <IconButton {...buttonProps} />
      </View>
      <Text aria-hidden variant="footnote" tone="secondary" maxFontSizeMultiplier={1.4}>
        {buttonProps.label}
      </Text>
    </>
  );
}

interface RecorderPanelProps {
  readonly microphone: Microphone;
  /** True from the start of a recording until it is saved. */
  readonly isCapturing: boolean;
  readonly onRecord: () => void;
  readonly onStop: () => void;
}

export function RecorderPanel(props: RecorderPanelProps): ReactElement {
  const { microphone, isCapturing, onRecord, onStop } = props;
  const status = isCapturing ? microphone.status : 'idle';
  const isRunning = status === 'recording' || status === 'paused';
  const isLandscape = useIsLandscape();
  const { isBlocked, blockSecondTap } = useDoubleTapGuard();
  return (
    <View className={`grow gap-4.5 ${isLandscape ? 'flex-row' : ''}`}>
      <View className="grow items-center justify-center gap-2">
        <Text
          isMono
          role="timer"
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 56, lineHeight: 68 }}
        >
          {formatDuration(microphone.elapsedMs)}
        </Text>
        <View className="mb-4 flex-row items-center gap-2">
          {status === 'recording' && <View className="h-2.5 w-2.5 rounded-full bg-danger" />}
          <Text aria-live="polite" variant="secondary" tone="secondary">
            {t(`capture.recorderStatus.${status}`)}
          </Text>
        </View>
        <LevelMeter {...microphone} />
      </View>
      <View className="flex-row items-center justify-center gap-6">
        <View className="w-20 items-center gap-1">
          {isRunning && (
            <LabeledButton
              size={56}
              icon={status === 'paused' ? 'mic' : 'pause'}
              label={
                status === 'paused' ? t('capture.recorder.resume') : t('capture.recorder.pause')
              }
              onPress={microphone.togglePause}
            />
          )}
        </View>
        <View className="w-20 items-center gap-1">
          <LabeledButton
            variant="accent"
            size={76}
            icon={isCapturing ? 'square' : 'mic'}
            label={isCapturing ? t('capture.recorder.stop') : t('capture.recorder.record')}
            isDisabled={isBlocked || (isCapturing && !isRunning)}
            onPress={() => {
              blockSecondTap();
              if (isCapturing) onStop();
              else onRecord();
            }}
          />
        </View>
        {!isLandscape && <View className="w-20" />}
      </View>
    </View>
  );
}
