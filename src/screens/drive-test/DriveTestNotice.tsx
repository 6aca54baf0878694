import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { describeDriveTestOutcome } from '../../messages/drive-test-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import type { DriveTest } from './use-drive-test';

interface DriveTestNoticeProps {
  readonly test: DriveTest;
  readonly onOpen: () => void;
}

/** Offers the test on Create Vault, or repeats its verdict there. */
export function DriveTestNotice({ test, onOpen }: DriveTestNoticeProps): ReactElement | null {
  const { outcome, testableBytes, wasInterrupted } = test;
  if (outcome?.result === 'passed' || outcome?.result === 'failed') {
    const { message } = describeDriveTestOutcome(outcome);
    const variant = outcome.result === 'passed' ? 'success' : 'danger';
    return (
      <Notice
        variant={variant}
        message={joinSentences([t(`driveTest.notice.${outcome.result}`), message])}
      />
    );
  }
  if (testableBytes === 0 || outcome?.result === 'notEmpty') return null;
  return (
    <Notice
      icon="hard-drive"
      message={
        wasInterrupted || outcome ? t('driveTest.notice.unfinished') : t('driveTest.notice.offer')
      }
      action={{ label: t('driveTest.title'), onPress: onOpen }}
    />
  );
}
