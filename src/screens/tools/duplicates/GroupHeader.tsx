import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/primitives/Text';
import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import { t } from '../../../messages/translate';
import { Tag } from '../Tag';

interface GroupHeaderProps {
  readonly group: DuplicateGroup;
  readonly hasDifferentDetails: boolean;
}

/** Its height reserves space for the tag, so that the rows do not shift when it appears. */
export function GroupHeader({ group, hasDifferentDetails }: GroupHeaderProps): ReactElement {
  const count = group.items.length;
  return (
    <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-2 px-4.5 py-1.5">
      <Text role="heading" aria-level={2} variant="label" tone="secondary">
        {group.type === 'exact'
          ? t('duplicates.group.identicalTitle', { count })
          : t('duplicates.group.similarTitle', { count })}
      </Text>
      {hasDifferentDetails && <Tag isAccented label={t('duplicates.group.detailsDiffer')} />}
    </View>
  );
}
