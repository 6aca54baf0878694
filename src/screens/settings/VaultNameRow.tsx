import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { useSheets } from '../../components/sheets/use-sheets';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { getVaultNameError } from '../../messages/session-messages';
import { t } from '../../messages/translate';

export function VaultNameRow(): ReactElement {
  const session = useSession();
  const { promptText } = useSheets();
  const isWritable = useIsWritable();
  const vaultName = useVaultIndex(({ properties }) => properties.name);

  function promptName(): void {
    void promptText({
      title: t('settings.vault.rename'),
      label: t('entry.create.nameLabel'),
      submitLabel: t('common.rename'),
      initialValue: vaultName,
      validate: getVaultNameError,
      onSubmit: (name) =>
        session.runOperation({ title: null }, () => session.vault.renameVault(name)),
    });
  }

  return (
    <Row
      icon="edit-2"
      label={t('common.name')}
      value={vaultName}
      isDisabled={!isWritable}
      onPress={promptName}
    />
  );
}
