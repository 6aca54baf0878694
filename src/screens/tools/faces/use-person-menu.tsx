import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useSession } from '../../../hooks/session/use-session';
import { useSheets } from '../../../components/sheets/use-sheets';
import { useToast } from '../../../hooks/feedback/use-toast';
import { useViewOnlyMessage } from '../../../hooks/vault/use-view-only-message';
import { quoteName } from '../../../messages/format-name';
import { t } from '../../../messages/translate';
import type { Person } from '../../../lib/vault';
import { deletePerson, renamePerson } from '../../../services/faces/face-operations';
import { PersonRow } from './PersonRow';
import { usePeople } from './use-people';

interface MergeTargetsProps {
  readonly sourceId: string;
  readonly onSelect: (person: Person) => void;
}

function MergeTargets({ sourceId, onSelect }: MergeTargetsProps): ReactElement {
  return (
    <FlashList
      data={usePeople().filter(({ person }) => person.id !== sourceId)}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item }) => <PersonRow summary={item} onPress={() => onSelect(item.person)} />}
      contentContainerStyle={{ paddingHorizontal: 6 }}
    />
  );
}

/** The function shows a person's menu. `onRemoved` gets the person who took over the faces. */
export function usePersonMenu(
  onRemoved?: (replacement: Person | null) => void,
): (person: Person) => void {
  const { vault } = useSession();
  const { showActions, showSheet, confirmAction, promptText } = useSheets();
  const { showToast, showError } = useToast();
  const viewOnlyMessage = useViewOnlyMessage();
  const isDisabled = !useIsWritable();

  function promptRename(person: Person): void {
    void promptText({
      title: t('people.person.renameTitle'),
      label: t('common.name'),
      submitLabel: t('common.rename'),
      initialValue: person.name,
      autoCapitalize: 'words',
      onSubmit: (text) => renamePerson(vault, person.id, text),
    });
  }

  async function promptMerge(person: Person): Promise<void> {
    const target = await showSheet<Person>(
      {
        title: t('people.merge.targetTitle', { name: quoteName(person.name) }),
        heightFraction: 0.6,
      },
      (closeSheet) => <MergeTargets sourceId={person.id} onSelect={closeSheet} />,
    );
    if (!target) return;
    const isConfirmed = await confirmAction({
      title: t('people.merge.confirmTitle'),
      message: t('people.merge.confirmMessage', {
        sourceName: quoteName(person.name),
        targetName: quoteName(target.name),
      }),
      confirmLabel: t('people.merge.confirm'),
      icon: 'git-merge',
    });
    if (!isConfirmed) return;
    await deletePerson(vault, person.id, target.id);
    showToast(t('people.merge.merged', { name: quoteName(target.name) }));
    onRemoved?.(target);
  }

  async function promptDelete(person: Person): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('people.person.deleteTitle', { name: quoteName(person.name) }),
      message: t('people.person.deleteMessage'),
      confirmLabel: t('people.person.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePerson(vault, person.id, null);
    showToast(t('people.person.deleted'));
    onRemoved?.(null);
  }

  return (person) =>
    showActions({
      title: person.name,
      message: viewOnlyMessage ?? undefined,
      actions: [
        {
          icon: 'edit-2',
          label: t('common.rename'),
          isDisabled,
          onPress: () => promptRename(person),
        },
        {
          icon: 'git-merge',
          label: t('people.merge.action'),
          isDisabled: isDisabled || vault.getIndex().persons.length < 2,
          onPress: () => void promptMerge(person).catch(showError),
        },
        {
          icon: 'trash-2',
          label: t('common.delete'),
          isDisabled,
          isDestructive: true,
          onPress: () => void promptDelete(person).catch(showError),
        },
      ],
    });
}
