import { useState, type ReactElement } from 'react';
import { useStore } from '../../hooks/app/use-store';
import { ReportScreen } from './ReportScreen';
import { SelfTestScreen } from './SelfTestScreen';
import { useSelfTest } from './use-self-test';

/** Shows the self-test in place of an entry screen, so that no vault can be opened beside it. */
export function SelfTestGate({ children }: { readonly children: ReactElement }): ReactElement {
  const { isOpen } = useStore(useSelfTest().status);
  const [isReportOpen, setIsReportOpen] = useState(false);
  if (!isOpen) return children;
  if (isReportOpen) return <ReportScreen onBack={() => setIsReportOpen(false)} />;
  return <SelfTestScreen onReport={() => setIsReportOpen(true)} />;
}
