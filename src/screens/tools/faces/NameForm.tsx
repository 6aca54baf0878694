import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ActionList, type SheetAction } from '../../../components/sheets/ActionList';
import { TextField } from '../../../components/forms/TextField';
import { useAsyncAction } from '../../../hooks/feedback/use-async-action';
import { useSession } from '../../../hooks/session/use-session';
import { foldText } from '../../../lib/catalog/search/fold-text';
import type { FaceTag } from '../../../lib/vault';
import { t } from '../../../messages/translate';
import { nameFaces } from '../../../services/faces/face-operations';
import { FaceButton } from './FaceButton';
import { FaceImage } from './FaceImage';
import { usePeople } from './use-people';

const MAX_SUGGESTION_COUNT = 20;
/** As high as the field with its label. */
const FACE_SIZE = 70;

interface NameFormProps {
  readonly faces: readonly FaceTag[];
  readonly actions: readonly SheetAction[];
  readonly onNamed: (name: string) => void;
}

/** Gives `faces` a typed name or that of an existing person; typing narrows the people shown. */
export function NameForm({ faces, actions, onNamed }: NameFormProps): ReactElement {
  const { vault } = useSession();
  const people = usePeople();
  const { isRunning, errorMessage, runAction, clearError } = useAsyncAction();
  const [text, setText] = useState('');
  const searchText = foldText(text.trim());
  const suggestions = people
    .filter(({ searchName }) => searchName.includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  function submitName(name: string): void {
    runAction(async () => {
      await nameFaces(
        vault,
        faces.map(({ id }) => id),
        name,
      );
      onNamed(name.trim());
    });
  }

  return (
    <View className="gap-3 pt-2">
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="px-4">
          {suggestions.map(({ person, coverFace }) => (
            <FaceButton
              key={person.id}
              face={coverFace}
              caption={person.name}
              onPress={() => submitName(person.name)}
            />
          ))}
        </ScrollView>
      )}
      <View className="gap-3 px-6">
        <View className="flex-row items-start gap-3.5">
          <FaceImage face={faces[0] ?? null} size={FACE_SIZE} />
          <TextField
            className="flex-1"
            label={t('common.name')}
            placeholder={people.length > 0 ? t('people.naming.placeholder') : undefined}
            autoFocus={people.length === 0}
            autoCapitalize="words"
            submitBehavior="submit"
            value={text}
            errorMessage={errorMessage}
            onSubmitEditing={() => submitName(text)}
            onChangeText={(nextText) => {
              setText(nextText);
              clearError();
            }}
          />
        </View>
        <Button label={t('common.save')} isBusy={isRunning} onPress={() => submitName(text)} />
      </View>
      <ActionList actions={actions} />
    </View>
  );
}
