import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSession } from '../../hooks/session/use-session';
import { useSelfTest } from './use-self-test';

export function SupportSection({ onReport }: { readonly onReport: () => void }): ReactElement {
  const session = useSession();
  const selfTest = useSelfTest();
  return (
    <Section title="Support">
      <Row icon="flag" label="Report a problem" onPress={onReport} />
      <Row
        icon="activity"
        label="Test this phone"
        description="The vault locks first, and is not touched."
        onPress={() => {
          session.lockVault();
          selfTest.openScreen(session.source.location);
        }}
      />
    </Section>
  );
}
