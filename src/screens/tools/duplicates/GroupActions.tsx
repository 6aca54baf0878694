import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/primitives/Text';
import { useVaultNavigation } from '../../../hooks/navigation/use-vault-navigation';
import {
  selectComparisonPair,
  type DuplicateGroup,
} from '../../../lib/catalog/duplicates/duplicate-groups';
import type { KeepChoice } from '../../../lib/catalog/duplicates/keep-choice';
import { formatNames } from '../../../messages/list-messages';
import { t } from '../../../messages/translate';

interface GroupActionsProps {
  readonly group: DuplicateGroup;
  /** Undefined until a copy is selected. */
  readonly choice: KeepChoice | undefined;
  readonly isDisabled: boolean;
  readonly onKeep: (choice: KeepChoice) => void;
}

function describeChoice({ group, choice }: GroupActionsProps): string {
  if (!choice) return t('duplicates.group.selectHint');
  const removedCount = choice.removedItems.length;
  if (removedCount < group.items.length - 1) {
    const names = formatNames(choice.removedItems, 3);
    return t('duplicates.group.removesSimilar', { names });
  }
  return t('duplicates.group.removesOthers', { count: removedCount });
}

export function GroupActions(props: GroupActionsProps): ReactElement {
  const { group, choice, isDisabled, onKeep } = props;
  const navigation = useVaultNavigation();

  function openComparison(): void {
    const [left, right] = selectComparisonPair(choice?.keptItem ?? group.items[0]!, group.items);
    navigation.navigate('Compare', { leftItemId: left.id, rightItemId: right.id });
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
            label={t('tools.compare.title')}
            className="grow"
            onPress={openComparison}
          />
        )}
        <Button
          variant="secondary"
          label={t('duplicates.group.keepSelected')}
          isDisabled={isDisabled || !choice}
          className="grow"
          onPress={() => choice && onKeep(choice)}
        />
      </View>
    </View>
  );
}
