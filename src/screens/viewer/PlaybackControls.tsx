import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useActivity } from '../../hooks/session/use-activity';
import { useSession } from '../../hooks/session/use-session';
import { PageControls } from './PageControls';
import { PlaybackCard, type Playback } from './PlaybackCard';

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
