import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useSession } from '../../../hooks/session/use-session';
import { useSheets } from '../../../components/sheets/use-sheets';
import { useToast } from '../../../hooks/feedback/use-toast';
import { useViewOnlyMessage } from '../../../hooks/vault/use-view-only-message';
import { quoteName } from '../../../messages/format-name';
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
      title: 'Rename person',
      label: 'Name',
      submitLabel: 'Rename',
      initialValue: person.name,
      autoCapitalize: 'words',
      onSubmit: (text) => renamePerson(vault, person.id, text),
    });
  }

  async function promptMerge(person: Person): Promise<void> {
    const target = await showSheet<Person>(
      { title: `Merge ${quoteName(person.name)} into`, heightFraction: 0.6 },
      (closeSheet) => <MergeTargets sourceId={person.id} onSelect={closeSheet} />,
    );
    if (!target) return;
    const isConfirmed = await confirmAction({
      title: 'Merge these people?',
      message: `Every face named ${quoteName(person.name)} will be named ${quoteName(target.name)}.`,
      confirmLabel: 'Merge',
      icon: 'git-merge',
    });
    if (!isConfirmed) return;
    await deletePerson(vault, person.id, target.id);
    showToast(`Merged into ${quoteName(target.name)}`);
    onRemoved?.(target);
  }

  async function promptDelete(person: Person): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${quoteName(person.name)}?`,
      message: 'The name is removed from every face. No photo is deleted.',
      confirmLabel: 'Delete person',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePerson(vault, person.id, null);
    showToast('Person deleted');
    onRemoved?.(null);
  }

  return (person) =>
    showActions({
      title: person.name,
      message: viewOnlyMessage ?? undefined,
      actions: [
        { icon: 'edit-2', label: 'Rename', isDisabled, onPress: () => promptRename(person) },
        {
          icon: 'git-merge',
          label: 'Merge into another person',
          isDisabled: isDisabled || vault.getIndex().persons.length < 2,
          onPress: () => void promptMerge(person).catch(showError),
        },
        {
          icon: 'trash-2',
          label: 'Delete',
          isDisabled,
          isDestructive: true,
          onPress: () => void promptDelete(person).catch(showError),
        },
      ],
    });
}
