import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useStore } from '../../hooks/app/use-store';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { describeErase } from '../../messages/session-messages';
import { acknowledgeErase } from '../../services/session/vault-outcomes';
import type { VaultSource } from '../../services/session/vault-source';

/** Each erase that the user has not acknowledged: that of `source`, or else all. */
export function EraseNotices({ source }: { readonly source?: VaultSource }): ReactElement[] {
  const { settings } = useSessionController();
  const { erases, lastVaultUri } = useStore(settings);
  return erases
    .filter(({ locationUri }) => !source || locationUri === source.location?.uri)
    .map((record) => (
      <Notice
        key={record.locationUri}
        variant="danger"
        message={describeErase(record, record.locationUri === lastVaultUri)}
        action={{ label: 'OK', onPress: () => void acknowledgeErase(settings, record.locationUri) }}
      />
    ));
}
