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
  DRIVE_TEST_STEP_TITLES,
} from '../../messages/drive-test-messages';
import type { DriveMeasurement } from '../../services/drive-test/run-drive-test';
import type { DriveTest } from './use-drive-test';

const formatSpeed = (bytesPerSecond: number): string => `${formatBytes(bytesPerSecond)}/s`;

function MeasurementSection(measurement: DriveMeasurement): ReactElement {
  return (
    <Section>
      <Row isValueMono label="Claimed space" value={formatBytes(measurement.claimedBytes)} />
      <Row isValueMono label="Real space" value={formatBytes(measurement.intactBytes)} />
      <Row isValueMono label="Writing" value={formatSpeed(measurement.writeBytesPerSecond)} />
      <Row isValueMono label="Reading" value={formatSpeed(measurement.readBytesPerSecond)} />
    </Section>
  );
}

function DriveTestStep({ testableBytes, running, outcome }: DriveTest): ReactElement {
  if (running) {
    return (
      <>
        <StepHeading
          icon="hard-drive"
          title="Testing"
          message="Keep the drive plugged in and Keepstick open. The screen stays on."
        />
        <StepProgress
          title={DRIVE_TEST_STEP_TITLES[running.step]}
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
        title="Is this drive genuine?"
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
      title: 'Cancel this test?',
      message: 'A new test starts from the beginning.',
      confirmLabel: 'Yes, cancel the test',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) test.cancelTest();
  }

  const goBack = test.running ? () => void confirmCancellation() : onClose;
  useBackButton(goBack);

  function getMainAction(): ButtonProps {
    if (test.running) return { label: 'Cancel', variant: 'secondary', onPress: goBack };
    switch (test.outcome?.result) {
      case undefined:
        return { label: 'Start the test', onPress: test.startTest };
      case 'passed':
      case 'notEmpty':
        return { label: 'Continue', onPress: onClose };
      case 'failed':
        return { label: 'Choose another drive', onPress: () => controller.showLocationPicker() };
      case 'cancelled':
      case 'stopped':
        return { label: 'Test again', onPress: test.startTest };
    }
  }

  return (
    <Screen
      title="Test this drive"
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
