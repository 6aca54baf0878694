import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useVaultNavigation } from '../../../hooks/use-vault-navigation';
import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { KeepChoice } from '../../../lib/catalog/duplicates/inheritance';
import { formatNumber } from '../../../lib/text/format';
import { quoteName } from '../../../lib/text/format-name';

interface GroupActionsProps {
  readonly group: DuplicateGroup;
  /** Undefined until the user has selected the photo to keep. */
  readonly choice: KeepChoice | undefined;
  readonly isDisabled: boolean;
  readonly onKeep: (choice: KeepChoice) => void;
}

function describeChoice({ group, choice }: GroupActionsProps): string {
  if (!choice) return 'Select the photo to keep.';
  const removedCount = choice.removedItems.length;
  if (removedCount < group.items.length - 1) {
    const names = choice.removedItems.map(({ name }) => quoteName(name)).join(', ');
    return `Only photos similar to this one move to Recently deleted: ${names}.`;
  }
  return removedCount === 1
    ? 'The other one moves to Recently deleted.'
    : `The other ${formatNumber(removedCount)} move to Recently deleted.`;
}

export function GroupActions(props: GroupActionsProps): ReactElement {
  const { group, choice, isDisabled, onKeep } = props;
  const navigation = useVaultNavigation();

  function compareWithBest(): void {
    const leftItemId = group.items[0]!.id;
    const rightItem =
      choice && choice.keptItem.id !== leftItemId ? choice.keptItem : group.items[1]!;
    navigation.navigate('Compare', { leftItemId, rightItemId: rightItem.id });
  }

  return (
    <View className="gap-2.5 px-4.5 pb-4.5 pt-3">
      <Text variant="footnote" tone="secondary" numberOfLines={6}>
        {describeChoice(props)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {group.type === 'similar' && (
          <Button
            variant="secondary"
            icon="columns"
            label="Compare"
            className="grow"
            onPress={compareWithBest}
          />
        )}
        <Button
          variant="secondary"
          label="Keep selected"
          isDisabled={isDisabled || !choice}
          className="grow"
          onPress={() => choice && onKeep(choice)}
        />
      </View>
    </View>
  );
}
