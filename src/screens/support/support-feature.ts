import { useEffect } from 'react';
import type { Feature } from '../feature';
import { SessionReportScreen } from './ReportScreen';
import { useSelfTest } from './use-self-test';

function SelfTestRecovery(): null {
  const selfTest = useSelfTest();
  useEffect(() => void selfTest.restoreResults(), [selfTest]);
  return null;
}

export const supportFeature: Feature = {
  routes: { ReportProblem: SessionReportScreen },
  AppTasks: SelfTestRecovery,
};
