import { useRef, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useItem } from '../../hooks/vault/use-item';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useToast } from '../../hooks/feedback/use-toast';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { getCaptureNameWords } from '../../messages/capture-messages';
import { t } from '../../messages/translate';
import { startRecording } from '../../services/capture/start-recording';
import { PermissionState } from './PermissionState';
import { RecorderPanel } from './RecorderPanel';
import { RecordingNameForm } from './RecordingNameForm';
import { useCaptureReport } from './use-capture-report';
import { useDestinationText } from './use-destination-text';
import { useLeaveGuard } from './use-leave-guard';
import { useMicrophone } from './use-microphone';
import { usePermission } from './use-permission';

interface RunningCapture {
  readonly stopRecording: () => void;
  readonly savedItemId: Promise<string | null>;
}

export function RecorderScreen({ route }: VaultScreenProps<'Recorder'>): ReactElement {
  const { folderId } = route.params;
  const platform = usePlatform();
  const session = useSession();
  const { showToast } = useToast();
  const reportCapture = useCaptureReport();
  const permission = usePermission('microphone');
  const microphone = useMicrophone();
  const captureRef = useRef<RunningCapture | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [itemId, setItemId] = useState<string | null>(null);
  const item = useItem(itemId);

  useLeaveGuard(isCapturing, async () => {
    captureRef.current?.stopRecording();
    if (await captureRef.current?.savedItemId) showToast(t('capture.saved.audio'));
  });

  async function recordAudio(): Promise<void> {
    if (captureRef.current) return;
    const nameWords = getCaptureNameWords('audio');
    const target = { kind: 'audio', folderId, tracedItemId: null, ...nameWords } as const;
    const { stopRecording, result } = startRecording(
      platform,
      session,
      target,
      microphone.recordAudio,
    );
    captureRef.current = { stopRecording, savedItemId: reportCapture('audio', result) };
    setIsCapturing(true);
    setItemId(await captureRef.current.savedItemId);
    setIsCapturing(false);
    microphone.resetState();
    captureRef.current = null;
  }

  function renderContent(): ReactElement {
    if (!permission.isGranted) return <PermissionState permission={permission} />;
    if (item) return <RecordingNameForm item={item} />;
    return (
      <RecorderPanel
        microphone={microphone}
        isCapturing={isCapturing}
        onRecord={() => void recordAudio()}
        onStop={() => captureRef.current?.stopRecording()}
      />
    );
  }

  return (
    <Screen
      title={t('capture.recorder.title')}
      subtitle={useDestinationText(folderId)}
      layout={permission.isGranted ? 'form' : 'fixed'}
    >
      {renderContent()}
    </Screen>
  );
}
