import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { StepHeading } from '../../components/feedback/StepHeading';
import { StepProgress } from '../../components/feedback/StepProgress';
import { Screen } from '../../components/layout/Screen';
import type { IconName } from '../../components/primitives/Icon';
import { useSheets } from '../../components/sheets/use-sheets';
import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { formatBytes } from '../../messages/format';
import type { SwapJob } from '../../lib/vault';
import { describeOperationTitle } from '../../messages/operation-messages';
import {
  describeSwapFailure,
  describeSwapInstruction,
  describeSwapPosition,
} from '../../messages/swap-messages';
import { t } from '../../messages/translate';
import type { Volume } from '../../ports/volume-monitor';
import type { VaultSession } from '../../services/session/vault-session';
import { createLocationSource } from '../../services/session/vault-source';
import { isSwapSource } from '../../services/swap/swap-source';
import { getSwapInstruction, type SwapInstruction } from '../../services/swap/swap-instruction';
import { useVolumes } from '../backup/use-volumes';
import { UnmountableDriveNotice } from '../entry/UnmountableDriveNotice';
import { useSwapController, useSwapStatus } from './use-swap';

const INSTRUCTION_ICONS: Readonly<Record<SwapInstruction['code'], IconName>> = {
  waitForSource: 'smartphone',
  continueAtSource: 'pause',
  attachDestination: 'repeat',
  chooseDestination: 'hard-drive',
  replaceWrongDrive: 'alert-triangle',
  waitForDestination: 'hard-drive',
  continueAtDestination: 'pause',
  waitForRecheck: 'check-square',
  attachSource: 'repeat',
  openRestoredVault: 'check-circle',
};

function DestinationProgress(): ReactElement | null {
  const [operation] = useStore(useSwapController().destinationOperations);
  if (!operation) return null;
  const { progress, remainingMs } = operation;
  return (
    <StepProgress
      title={describeOperationTitle(operation.title)}
      fraction={operation.fraction}
      detail={
        progress &&
        t('swap.step.progress', {
          completedSize: formatBytes(progress.completedBytes),
          totalSize: formatBytes(progress.totalBytes),
        })
      }
      remainingMs={remainingMs}
    />
  );
}

interface SwapStepScreenProps {
  readonly job: SwapJob;
  /** Null while the vault is locked. */
  readonly session: VaultSession | null;
  readonly onCancelled?: () => void;
  /** A further button below the others. */
  readonly children?: ReactNode;
}

/** One instruction for the current step of `job`. It shows nothing from the vault. */
export function SwapStepScreen({
  job,
  session,
  onCancelled,
  children,
}: SwapStepScreenProps): ReactElement {
  const { volumeMonitor } = usePlatform();
  const sessionController = useSessionController();
  const swap = useSwapController();
  const status = useSwapStatus();
  const sheets = useSheets();
  const { errorMessage, runAction } = useAsyncAction();
  const isSourceUnlocked = session !== null && isSwapSource(job, session);
  const instruction = getSwapInstruction(job, status, useVolumes(), isSourceUnlocked);
  const { title, message } = describeSwapInstruction(instruction, job);
  const failureMessage = errorMessage ?? (status.failure && describeSwapFailure(status.failure));

  async function chooseDestination({ id }: Volume): Promise<void> {
    const location = await (session
      ? session.runSystemUi(() => volumeMonitor.requestDirectory(id))
      : volumeMonitor.requestDirectory(id));
    if (location) void swap.chooseDestination(location);
  }

  async function openRestoredVault(): Promise<void> {
    await sessionController.openSource(createLocationSource(volumeMonitor, job.target!.location));
    await swap.endSwap();
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await sheets.confirmAction({
      title: t(`swap.kinds.${job.kind}.cancelTitle`),
      message: t('swap.step.cancelMessage'),
      confirmLabel: t(`swap.kinds.${job.kind}.cancelConfirm`),
      cancelLabel: t('swap.step.keepGoing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await swap.endSwap();
    onCancelled?.();
  }

  function getMainAction(): ButtonProps | null {
    switch (instruction.code) {
      case 'continueAtSource':
        return { label: t('common.continue'), onPress: () => void swap.continueAtSource(session!) };
      case 'continueAtDestination':
        return { label: t('common.continue'), onPress: () => void swap.continueAtDestination() };
      case 'chooseDestination':
        return {
          label: t('swap.step.chooseAction'),
          onPress: () => runAction(() => chooseDestination(instruction.volume)),
        };
      case 'waitForRecheck':
        return {
          label: t('swap.step.skipRecheck'),
          variant: 'secondary',
          onPress: () => swap.stopStep(),
        };
      case 'openRestoredVault':
        return {
          label: t('backup.actions.openNewVault'),
          icon: 'unlock',
          onPress: () => runAction(openRestoredVault),
        };
      default:
        return null;
    }
  }

  const mainAction = getMainAction();
  return (
    <Screen
      title={t(`swap.kinds.${job.kind}.title`)}
      subtitle={describeSwapPosition(job)}
      layout="grouped"
      footer={
        <>
          {mainAction && <Button {...mainAction} />}
          <View className="flex-row flex-wrap justify-center">
            {job.step.name !== 'restored' && (
              <Button
                variant="plain"
                label={t(`swap.kinds.${job.kind}.cancel`)}
                onPress={() => runAction(confirmCancellation)}
              />
            )}
            {children}
          </View>
        </>
      }
    >
      <View className="grow justify-center gap-4">
        <StepHeading icon={INSTRUCTION_ICONS[instruction.code]} title={title} message={message} />
        <DestinationProgress />
        <UnmountableDriveNotice />
        {failureMessage && <Notice variant="danger" message={failureMessage} />}
        {job.extraVisitReason && !failureMessage && status.runningSide !== 'destination' && (
          <Notice message={t(`swap.extraVisit.${job.extraVisitReason}`)} />
        )}
      </View>
    </Screen>
  );
}
