import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { StepHeading } from '../../components/feedback/StepHeading';
import { StepProgress } from '../../components/feedback/StepProgress';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useSheets } from '../../components/sheets/use-sheets';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { formatBytes } from '../../messages/format';
import {
  describeDriveTest,
  describeDriveTestOutcome,
  formatSpeed,
} from '../../messages/drive-test-messages';
import { t } from '../../messages/translate';
import type { DriveMeasurement } from '../../services/drive-test/run-drive-test';
import type { DriveTest } from './use-drive-test';

function MeasurementSection(measurement: DriveMeasurement): ReactElement {
  return (
    <Section>
      <Row
        isValueMono
        label={t('driveTest.measurement.claimedSpace')}
        value={formatBytes(measurement.claimedBytes)}
      />
      <Row
        isValueMono
        label={t('driveTest.measurement.realSpace')}
        value={formatBytes(measurement.intactBytes)}
      />
      <Row
        isValueMono
        label={t('driveTest.measurement.writeSpeed')}
        value={formatSpeed(measurement.writeBytesPerSecond)}
      />
      <Row
        isValueMono
        label={t('driveTest.measurement.readSpeed')}
        value={formatSpeed(measurement.readBytesPerSecond)}
      />
    </Section>
  );
}

function DriveTestStep({ testableBytes, running, outcome }: DriveTest): ReactElement {
  if (running) {
    return (
      <>
        <StepHeading
          icon="hard-drive"
          title={t('driveTest.running.title')}
          message={t('driveTest.running.message')}
        />
        <StepProgress
          title={t(`driveTest.step.${running.step}`)}
          fraction={running.step === 'deleting' ? 1 : running.fraction}
          detail={running.bytesPerSecond === null ? null : formatSpeed(running.bytesPerSecond)}
          remainingMs={running.remainingMs}
        />
      </>
    );
  }
  if (!outcome) {
    return (
      <StepHeading
        icon="hard-drive"
        title={t('driveTest.intro.title')}
        message={describeDriveTest(testableBytes)}
      />
    );
  }
  return (
    <>
      <StepHeading
        icon={outcome.result === 'passed' ? 'check-circle' : 'alert-triangle'}
        isDanger={outcome.result === 'failed'}
        {...describeDriveTestOutcome(outcome)}
      />
      {'intactBytes' in outcome && <MeasurementSection {...outcome} />}
    </>
  );
}

interface DriveTestScreenProps {
  readonly driveName: string;
  readonly test: DriveTest;
  readonly onClose: () => void;
}

export function DriveTestScreen({ driveName, test, onClose }: DriveTestScreenProps): ReactElement {
  const controller = useSessionController();
  const { confirmAction } = useSheets();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('driveTest.cancellation.title'),
      message: t('driveTest.cancellation.message'),
      confirmLabel: t('driveTest.cancellation.confirm'),
      cancelLabel: t('driveTest.cancellation.reject'),
      isDestructive: true,
    });
    if (isConfirmed) test.cancelTest();
  }

  const goBack = test.running ? () => void confirmCancellation() : onClose;
  useBackButton(goBack);

  function getMainAction(): ButtonProps {
    if (test.running) return { label: t('common.cancel'), variant: 'secondary', onPress: goBack };
    switch (test.outcome?.result) {
      case undefined:
        return { label: t('driveTest.intro.start'), onPress: test.startTest };
      case 'passed':
      case 'notEmpty':
        return { label: t('common.continue'), onPress: onClose };
      case 'failed':
        return {
          label: t('driveTest.outcome.chooseAnother'),
          onPress: () => controller.showLocationPicker(),
        };
      case 'cancelled':
      case 'stopped':
        return { label: t('driveTest.outcome.repeat'), onPress: test.startTest };
    }
  }

  return (
    <Screen
      title={t('driveTest.title')}
      subtitle={driveName}
      layout="grouped"
      onBack={goBack}
      footer={<Button {...getMainAction()} />}
    >
      <View className="grow justify-center gap-4">
        <DriveTestStep {...test} />
      </View>
    </Screen>
  );
}
