import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import {
  describeDriveTestOutcome,
  UNFINISHED_DRIVE_TEST_MESSAGE,
} from '../../messages/drive-test-messages';
import type { DriveTest } from './use-drive-test';

interface DriveTestNoticeProps {
  readonly test: DriveTest;
  readonly onOpen: () => void;
}

/** Offers the test on Create Vault, or repeats its verdict there. */
export function DriveTestNotice({ test, onOpen }: DriveTestNoticeProps): ReactElement | null {
  const { outcome, testableBytes, wasInterrupted } = test;
  if (outcome?.result === 'passed' || outcome?.result === 'failed') {
    const { title, message } = describeDriveTestOutcome(outcome);
    const variant = outcome.result === 'passed' ? 'success' : 'danger';
    return <Notice variant={variant} message={`${title}. ${message}`} />;
  }
  if (testableBytes === 0 || outcome?.result === 'notEmpty') return null;
  return (
    <Notice
      icon="hard-drive"
      message={
        wasInterrupted || outcome
          ? UNFINISHED_DRIVE_TEST_MESSAGE
          : 'New drive? Check that it holds what it claims.'
      }
      action={{ label: 'Test this drive', onPress: onOpen }}
    />
  );
}
