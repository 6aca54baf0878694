import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import { useSelfTest } from './use-self-test';

export function SupportSection({ onReport }: { readonly onReport: () => void }): ReactElement {
  const session = useSession();
  const selfTest = useSelfTest();
  return (
    <Section title={t('support.title')}>
      <Row icon="flag" label={t('support.report.title')} onPress={onReport} />
      <Row
        icon="activity"
        label={t('support.selfTest.title')}
        description={t('support.selfTest.locksVault')}
        onPress={() => {
          session.lockVault();
          selfTest.openScreen(session.source.location);
        }}
      />
    </Section>
  );
}
