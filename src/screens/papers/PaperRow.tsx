import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SelectionBadge } from '../../components/grid/SelectionBadge';
import { Text } from '../../components/primitives/Text';
import type { Tone } from '../../components/primitives/tone';
import { Touchable } from '../../components/primitives/Touchable';
import { useLocale } from '../../hooks/app/use-locale';
import { EXPIRY_NOTICE_DAYS, getDaysUntilExpiry } from '../../lib/catalog/papers/expiry';
import type { Item } from '../../lib/vault';
import { joinPhrases } from '../../messages/list-messages';
import { describeExpiry, listPaperFacts } from '../../messages/paper-messages';
import { t } from '../../messages/translate';
import { PaperTile } from './PaperTile';

function getExpiryTone(expiresOn: string, now: Date): Tone {
  const dayCount = getDaysUntilExpiry(expiresOn, now);
  if (dayCount < 0) return 'danger';
  return dayCount <= EXPIRY_NOTICE_DAYS ? 'accent' : 'secondary';
}

interface PaperRowProps {
  readonly item: Item;
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
  readonly onPress: (item: Item) => void;
  readonly onLongPress: (item: Item) => void;
  readonly onOpenMenu: (item: Item) => void;
}

export const PaperRow = memo(function PaperRow(props: PaperRowProps): ReactElement {
  useLocale();
  const { item, isSelected, onPress, onLongPress, onOpenMenu } = props;
  const { name, caption, expiresOn } = item;
  const now = new Date();
  const facts = listPaperFacts(item);
  const expiryText = expiresOn && describeExpiry(expiresOn, now);
  return (
    <View
      className={`flex-row items-center border-border ${isSelected ? 'bg-accent-surface' : ''}`}
      style={{ borderTopWidth: StyleSheet.hairlineWidth }}
    >
      <Touchable
        testID="paper-row"
        aria-label={joinPhrases([name, ...facts, expiryText, caption])}
        accessibilityState={{ selected: isSelected }}
        aria-pressed={isSelected}
        accessibilityActions={[{ name: 'longpress', label: t('common.select') }]}
        onAccessibilityAction={() => onLongPress(item)}
        onPress={() => onPress(item)}
        onLongPress={() => onLongPress(item)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-4"
      >
        <PaperTile item={item} size={52} />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-medium">
            {name}
          </Text>
          <Text variant="footnote" tone="secondary">
            {facts.join(' · ')}
          </Text>
          {expiresOn !== null && (
            <Text variant="footnote" tone={getExpiryTone(expiresOn, now)}>
              {expiryText}
            </Text>
          )}
          {caption !== null && (
            <Text variant="footnote" tone="secondary" numberOfLines={1} className="italic">
              {caption}
            </Text>
          )}
        </View>
        {isSelected !== undefined && (
          <View className="mr-2 w-8">
            <SelectionBadge isSelected={isSelected} />
          </View>
        )}
      </Touchable>
      {isSelected === undefined && (
        <View className="px-1">
          <IconButton
            variant="plain"
            tone="secondary"
            icon="more-horizontal"
            label={t('papers.list.rowMenu', { name })}
            onPress={() => onOpenMenu(item)}
          />
        </View>
      )}
    </View>
  );
});
