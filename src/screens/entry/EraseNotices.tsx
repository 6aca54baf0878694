import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useStore } from '../../hooks/app/use-store';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { describeErase } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import { acknowledgeErase } from '../../services/session/vault-outcomes';
import { getVaultUri, type VaultSource } from '../../services/session/vault-source';

/** Each unacknowledged deletion, and each such erase: that of `source`, or else all. */
export function EraseNotices({ source }: { readonly source?: VaultSource }): ReactElement[] {
  const { settings } = useSessionController();
  const { erases, lastVaultUri } = useStore(settings);
  const currentUri = source ? source.location && getVaultUri(source.location) : lastVaultUri;
  return erases
    .filter(
      ({ locationUri, reason }) => !source || reason === 'deletion' || locationUri === currentUri,
    )
    .map((record) => (
      <Notice
        key={record.locationUri}
        variant={record.reason === 'deletion' && record.state === 'complete' ? 'success' : 'danger'}
        message={describeErase(record, record.locationUri === currentUri)}
        action={{
          label: t('entry.acknowledge'),
          onPress: () => void acknowledgeErase(settings, record.locationUri),
        }}
      />
    ));
}
