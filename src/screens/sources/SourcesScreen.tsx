import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { LoadStateGate } from '../../components/items/LoadStateGate';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';
import { useStore } from '../../hooks/app/use-store';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { t } from '../../messages/translate';
import { checkSources, getSourceStatuses } from '../../services/sources/source-checks';
import { useSessionFlow } from '../backup/use-session-flow';
import { addSource } from './source-flows';
import { SourceRow } from './SourceRow';

export function SourcesScreen(): ReactElement {
  const session = useSession();
  const sources = useVaultIndex((index) => index.sources);
  const statuses = useStore(getSourceStatuses(session));
  const viewOnlyMessage = useViewOnlyMessage();
  const { startFlow } = useSessionFlow();
  const addAction = { label: t('sources.screen.add'), onPress: () => startFlow(addSource) };

  useEffect(() => void checkSources(session), [session]);

  if (sources.length === 0) {
    return (
      <Screen title={t('sources.screen.title')}>
        <LoadStateGate placeholder={<LoadingState label={t('sources.screen.loading')} />}>
          <EmptyState
            icon="smartphone"
            title={t('sources.screen.emptyTitle')}
            message={viewOnlyMessage ?? t('sources.screen.emptyMessage')}
            actions={viewOnlyMessage ? [] : [addAction]}
          />
        </LoadStateGate>
      </Screen>
    );
  }

  return (
    <Screen title={t('sources.screen.title')} layout="grouped">
      {viewOnlyMessage && <Notice message={viewOnlyMessage} />}
      <Text variant="secondary" tone="secondary" className="px-4.5">
        {t('sources.screen.introduction')}
      </Text>
      <Section title={t('sources.screen.listTitle')} footer={t('sources.screen.listFooter')}>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} status={statuses.get(source.id)} />
        ))}
        {!viewOnlyMessage && (
          <Row icon="plus-circle" iconTone="accent" hasChevron={false} {...addAction} />
        )}
      </Section>
    </Screen>
  );
}
