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
import { createErrorRecorder } from '../../lib/error-log';
import { formatBytes, formatDuration } from '../../messages/format';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { clearPendingRecording, saveNameDraft } from '../../services/capture/capture-outcomes';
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

  const typedName = name === defaultName || name.trim() === '' ? null : name;

  async function clearDraft(): Promise<void> {
    if (!session.signal.aborted) await clearPendingRecording(session, item.id);
  }

  const saveDraft = useEffectEvent((text: string | null) => saveNameDraft(session, item, text));
  useEffect(() => void saveDraft(typedName).catch(showError), [typedName, showError]);

  /** After a lock or a failed write, the draft stays for the next unlock. */
  const applyTypedName = useEffectEvent(async () => {
    if (isRunning) return;
    if (typedName !== null) await renameItem(session.vault, item, typedName);
    await clearDraft();
  });
  useEffect(
    () =>
      session.addLockHandler(() => applyTypedName().catch(createErrorRecorder('renameRecording'))),
    [session],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => void applyTypedName().catch(showError)),
    [navigation, showError],
  );

  async function discardRecording(): Promise<void> {
    if (await deleteItemsPermanently([item])) await clearDraft();
  }

  function submitName(): void {
    runAction(async () => {
      if (name !== defaultName) await renameItem(session.vault, item, name);
      await clearDraft();
      showToast(t('capture.saved.audio'));
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  const details = {
    duration: formatDuration(item.durationMs ?? 0),
    size: formatBytes(item.sizeBytes),
  };
  return (
    <>
      <Notice variant="success" message={t('capture.recorder.stored', details)} />
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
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
        <Button label={t('common.save')} isBusy={isRunning} onPress={submitName} />
        <Button
          variant="secondary"
          label={t('capture.recorder.discard')}
          onPress={() => void discardRecording()}
        />
      </View>
    </>
  );
}
