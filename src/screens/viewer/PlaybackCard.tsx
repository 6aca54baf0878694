import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Slider } from '../../components/controls/Slider';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { clampNumber } from '../../lib/numbers';
import { formatDuration, formatNumber } from '../../messages/format';
import { t } from '../../messages/translate';

/** The slider allocates an array entry per step on every render, so its range is fixed. */
const SLIDER_STEP_COUNT = 1000;
const END_TOLERANCE_SEC = 0.15;
const SKIP_SEC = 10;
const SPEEDS = [1, 1.5, 2, 0.5];
const MIN_SINGLE_ROW_WIDTH = 600;

export interface Playback {
  readonly isPlaying: boolean;
  readonly isMuted: boolean;
  readonly speed: number;
  readonly positionSec: number;
  /** 0 while unknown. */
  readonly durationSec: number;
  readonly onPlay: () => void;
  readonly onPause: () => void;
  readonly onSeek: (positionSec: number) => void;
  readonly onMutedChange: (isMuted: boolean) => void;
  readonly onSpeedChange: (speed: number) => void;
  readonly onRotateScreen?: () => void;
}

function SpeedButton({ speed, onSpeedChange }: Playback): ReactElement {
  const speedText = `${formatNumber(speed)}×`;
  return (
    <Touchable
      aria-label={t('viewer.playback.speed', { speed: speedText })}
      onPress={() => onSpeedChange(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]!)}
      className="h-11 w-11 items-center justify-center"
    >
      <Text
        isMono
        variant="footnote"
        tone={speed === 1 ? 'primary' : 'accent'}
        maxFontSizeMultiplier={1.3}
      >
        {speedText}
      </Text>
    </Touchable>
  );
}

function TransportButtons(playback: Playback): ReactElement {
  const { isPlaying, positionSec, durationSec } = playback;
  const skipPlayback = (offsetSec: number): void =>
    playback.onSeek(clampNumber(positionSec + offsetSec, 0, durationSec || Infinity));

  function togglePlayback(): void {
    if (isPlaying) return playback.onPause();
    if (durationSec > 0 && positionSec >= durationSec - END_TOLERANCE_SEC) playback.onSeek(0);
    playback.onPlay();
  }

  return (
    <View className="flex-row">
      <IconButton
        variant="plain"
        icon="rewind"
        label={t('viewer.playback.skipBack', { count: SKIP_SEC })}
        onPress={() => skipPlayback(-SKIP_SEC)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? t('viewer.playback.pause') : t('viewer.playback.play')}
        onPress={togglePlayback}
      />
      <IconButton
        variant="plain"
        icon="fast-forward"
        label={t('viewer.playback.skipForward', { count: SKIP_SEC })}
        onPress={() => skipPlayback(SKIP_SEC)}
      />
    </View>
  );
}

export function PlaybackCard(playback: Playback): ReactElement {
  const { isMuted, positionSec, durationSec, onRotateScreen } = playback;
  const { width, height } = useWindowDimensions();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const convertToSeconds = (step: number): number => (step / SLIDER_STEP_COUNT) * durationSec;

  const timeline = (
    <>
      <Slider
        label={t('viewer.playback.position')}
        className="flex-1 px-2"
        minimumValue={0}
        maximumValue={SLIDER_STEP_COUNT}
        value={durationSec && Math.round(Math.min(1, shownSec / durationSec) * SLIDER_STEP_COUNT)}
        isDisabled={durationSec === 0}
        onChangeStart={() => setDraggedSec(positionSec)}
        // A screen reader changes the value without a drag.
        onChange={(step) =>
          (draggedSec === null ? playback.onSeek : setDraggedSec)(convertToSeconds(step))
        }
        onChangeEnd={(step) => {
          playback.onSeek(convertToSeconds(step));
          setDraggedSec(null);
        }}
      />
      <Text isMono role="timer" variant="caption" maxFontSizeMultiplier={1.4} className="pl-1 pr-3">
        {formatDuration(shownSec * 1000)}
        <Text isMono variant="caption" tone="secondary">
          {` / ${formatDuration(durationSec * 1000)}`}
        </Text>
      </Text>
    </>
  );
  const trailingButtons = (
    <>
      <IconButton
        variant="plain"
        icon={isMuted ? 'volume-x' : 'volume-2'}
        label={isMuted ? t('viewer.playback.unmute') : t('viewer.playback.mute')}
        onPress={() => playback.onMutedChange(!isMuted)}
      />
      {onRotateScreen && (
        <IconButton
          variant="plain"
          icon={width > height ? 'minimize' : 'maximize'}
          label={t('viewer.playback.rotateScreen')}
          onPress={onRotateScreen}
        />
      )}
    </>
  );

  return width >= MIN_SINGLE_ROW_WIDTH ? (
    <FloatingSurface className="flex-row items-center px-1.5 py-1">
      <TransportButtons {...playback} />
      {timeline}
      <SpeedButton {...playback} />
      {trailingButtons}
    </FloatingSurface>
  ) : (
    <FloatingSurface className="px-1.5 pb-2">
      <View className="flex-row items-center">{timeline}</View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <SpeedButton {...playback} />
        </View>
        <TransportButtons {...playback} />
        <View className="flex-1 flex-row justify-end">{trailingButtons}</View>
      </View>
    </FloatingSurface>
  );
}
