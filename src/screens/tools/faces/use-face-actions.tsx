import type { SheetAction } from '../../../components/sheets/ActionList';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useSession } from '../../../hooks/session/use-session';
import { useSheets } from '../../../components/sheets/use-sheets';
import { useToast } from '../../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../../hooks/navigation/use-vault-navigation';
import { useViewOnlyMessage } from '../../../hooks/vault/use-view-only-message';
import { isolateName } from '../../../messages/format-name';
import { t } from '../../../messages/translate';
import type { FaceTag } from '../../../lib/vault';
import {
  clearFaceNames,
  prepareFaceUndo,
  removeFaces,
} from '../../../services/faces/face-operations';
import { NameForm } from './NameForm';

interface FaceActions {
  /** Opens the sheet of one face, to name it or to remove its name or its box. */
  readonly editFace: (face: FaceTag) => void;
  readonly promptName: (faces: readonly FaceTag[]) => void;
  readonly removeBoxes: (faces: readonly FaceTag[]) => void;
}

export function useFaceActions(): FaceActions {
  const { vault } = useSession();
  const navigation = useVaultNavigation();
  const { showSheet, showActions } = useSheets();
  const viewOnlyMessage = useViewOnlyMessage();
  const isDisabled = !useIsWritable();
  const { showUndoToast, showError } = useToast();

  function removeName(face: FaceTag): void {
    const undoChange = prepareFaceUndo(vault, [face]);
    clearFaceNames(vault, [face.id]).then(
      () => showUndoToast(t('people.naming.nameRemoved'), undoChange),
      showError,
    );
  }

  function removeBoxes(faces: readonly FaceTag[]): void {
    const message = t('people.naming.boxesRemoved', { count: faces.length });
    const undoChange = prepareFaceUndo(vault, faces);
    removeFaces(
      vault,
      faces.map(({ id }) => id),
    ).then(() => showUndoToast(message, undoChange), showError);
  }

  function showNameForm(
    title: string,
    faces: readonly FaceTag[],
    actions: readonly SheetAction[],
  ): Promise<string | null> {
    return showSheet<string>({ title }, (closeSheet) => {
      const closingActions = actions.map((action) => ({
        ...action,
        onPress(): void {
          closeSheet(null);
          action.onPress();
        },
      }));
      return <NameForm faces={faces} actions={closingActions} onNamed={closeSheet} />;
    });
  }

  function editFace(face: FaceTag): void {
    const person = vault.getIndex().persons.find(({ id }) => id === face.personId);
    const personActions: SheetAction[] = person
      ? [
          {
            icon: 'image',
            label: t('people.naming.showAllPhotos'),
            onPress: () => navigation.push('PersonPhotos', { personId: person.id }),
          },
          {
            icon: 'user-x',
            label: t('people.naming.removeName'),
            isDisabled,
            onPress: () => removeName(face),
          },
        ]
      : [];
    const actions: SheetAction[] = [
      ...personActions,
      {
        icon: 'trash-2',
        label: t('people.naming.removeBox'),
        isDisabled,
        isDestructive: true,
        onPress: () => removeBoxes([face]),
      },
    ];
    if (isDisabled) {
      showActions({
        title: person?.name ?? t('people.naming.unnamedTitle'),
        message: viewOnlyMessage ?? undefined,
        actions,
      });
    } else {
      void showNameForm(person?.name ?? t('people.naming.title'), [face], actions);
    }
  }

  function promptName(faces: readonly FaceTag[]): void {
    const undoChange = prepareFaceUndo(vault, faces);
    void showNameForm(t('people.naming.title'), faces, []).then((name) => {
      if (name !== null)
        showUndoToast(
          t('people.naming.facesNamed', { count: faces.length, name: isolateName(name) }),
          undoChange,
        );
    });
  }

  return { editFace, promptName, removeBoxes };
}
