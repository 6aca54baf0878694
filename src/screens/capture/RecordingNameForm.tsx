import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { TextField } from '../../components/forms/TextField';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useItemActions } from '../../components/items/use-item-actions';
import { useSession } from '../../hooks/session/use-session';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { formatBytes, formatDuration } from '../../lib/text/format';
import type { Item } from '../../lib/vault';
import { renameItem } from '../../services/catalog/item-operations';

/** `item` is already in the vault under its default name, so no plaintext waits for the user. */
export function RecordingNameForm({ item }: { readonly item: Item }): ReactElement {
  const session = useSession();
  const navigation = useVaultNavigation();
  const { showError, showToast } = useToast();
  const { deleteItemsPermanently } = useItemActions();
  const { isRunning, errorMessage, runAction, clearError } = useAsyncAction();
  const [defaultName] = useState(item.name.replace(/\.[a-z]\w*$/, ''));
  const [name, setName] = useState(defaultName);

  const saveTypedName = useEffectEvent(async () => {
    if (isRunning || name === defaultName || name.trim() === '') return;
    await renameItem(session.vault, item, name).catch(showError);
  });
  useEffect(() => session.addLockHandler(() => saveTypedName()), [session]);
  useEffect(() => navigation.addListener('beforeRemove', () => void saveTypedName()), [navigation]);

  function submitName(): void {
    runAction(async () => {
      if (name !== defaultName) await renameItem(session.vault, item, name);
      showToast('Recording saved');
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  const details = `${formatDuration(item.durationMs ?? 0)}, ${formatBytes(item.sizeBytes)}`;
  return (
    <>
      <Notice variant="success" message={`The recording (${details}) is in your vault.`} />
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        value={name}
        errorMessage={errorMessage}
        submitBehavior="submit"
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          setName(text);
          clearError();
        }}
      />
      <View className="gap-2">
        <Button label="Save" isBusy={isRunning} onPress={submitName} />
        <Button
          variant="secondary"
          label="Discard"
          onPress={() => void deleteItemsPermanently([item])}
        />
      </View>
    </>
  );
}
