import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { IconButton } from '../../components/controls/IconButton';
import { Slider } from '../../components/controls/Slider';
import { Text } from '../../components/primitives/Text';
import { useActivity } from '../../hooks/session/use-activity';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useSession } from '../../hooks/session/use-session';
import { formatDuration } from '../../lib/text/format';
import { PageControls } from './PageControls';

/** The slider allocates an array entry per step on every render, so its range is fixed. */
const SLIDER_STEP_COUNT = 1000;
const END_TOLERANCE_SEC = 0.15;

interface Playback {
  readonly isPlaying: boolean;
  readonly isMuted: boolean;
  readonly positionSec: number;
  /** 0 while unknown. */
  readonly durationSec: number;
  readonly onPlay: () => void;
  readonly onPause: () => void;
  readonly onSeek: (positionSec: number) => void;
  readonly onMutedChange: (isMuted: boolean) => void;
}

function PlaybackCard(playback: Playback): ReactElement {
  const { isPlaying, isMuted, positionSec, durationSec } = playback;
  const isLandscape = useIsLandscape();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const convertToSeconds = (step: number): number => (step / SLIDER_STEP_COUNT) * durationSec;

  function togglePlayback(): void {
    if (isPlaying) return playback.onPause();
    if (durationSec > 0 && positionSec >= durationSec - END_TOLERANCE_SEC) playback.onSeek(0);
    playback.onPlay();
  }

  const slider = (
    <Slider
      label="Position"
      className={isLandscape ? 'ml-3 flex-1' : '-mb-2.5 px-3'}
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
  );

  return (
    <FloatingSurface className="px-1">
      {!isLandscape && slider}
      <View className="flex-row items-center justify-between">
        <IconButton
          variant="plain"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={togglePlayback}
        />
        <Text
          isMono
          role="timer"
          variant="caption"
          maxFontSizeMultiplier={1.4}
          className="shrink text-center"
        >
          {formatDuration(shownSec * 1000)}
          <Text isMono variant="caption" tone="secondary">
            {` / ${formatDuration(durationSec * 1000)}`}
          </Text>
        </Text>
        {isLandscape && slider}
        <IconButton
          variant="plain"
          icon={isMuted ? 'volume-x' : 'volume-2'}
          label={isMuted ? 'Unmute' : 'Mute'}
          onPress={() => playback.onMutedChange(!isMuted)}
        />
      </View>
    </FloatingSurface>
  );
}

/** Shows a player's controls, counts playback as activity, and pauses as soon as a lock starts. */
export function PlaybackControls(playback: Playback): ReactElement {
  const session = useSession();
  const pausePlayback = useEffectEvent(playback.onPause);
  useActivity(playback.isPlaying);
  useEffect(() => session.addLockHandler(() => pausePlayback()), [session]);

  return (
    <PageControls>
      <PlaybackCard {...playback} />
    </PageControls>
  );
}
