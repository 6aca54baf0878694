import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { formatBytes } from '../../messages/format';
import { t } from '../../messages/translate';

/** Keeps a small vault visible on a large drive. */
const MIN_VISIBLE_FRACTION = 0.01;
const WARNING_FRACTION = 0.9;

/** A member is null if it cannot be measured. */
export interface StorageUsage {
  readonly usedBytes: number | null;
  readonly freeBytes: number | null;
}

/** Of the space that the vault can use, which excludes the drive's other files. */
function getUsedFraction({ usedBytes, freeBytes }: StorageUsage): number | null {
  if (usedBytes === null || freeBytes === null) return null;
  if (freeBytes === 0) return 1;
  return usedBytes === 0 ? 0 : Math.max(MIN_VISIBLE_FRACTION, usedBytes / (usedBytes + freeBytes));
}

function formatUsage({ usedBytes, freeBytes }: StorageUsage): [used: string, free: string] {
  return [
    usedBytes === null
      ? t('settings.storage.usedUnknown')
      : t('settings.storage.used', { size: formatBytes(usedBytes) }),
    freeBytes === null
      ? t('settings.storage.freeUnknown')
      : t('settings.storage.free', { size: formatBytes(freeBytes) }),
  ];
}

/** `usage` is null while it is being measured. */
export function CapacityBar({ usage }: { readonly usage: StorageUsage | null }): ReactElement {
  const [usedText, freeText] = usage ? formatUsage(usage) : ['…', ''];
  const fraction = usage ? getUsedFraction(usage) : 0;
  return (
    <View className="gap-2.5 px-4.5 py-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text isMono>{usedText}</Text>
        <Text variant="footnote" tone="secondary" isMono>
          {freeText}
        </Text>
      </View>
      {fraction !== null && <ProgressBar label={t('settings.storage.usage')} fraction={fraction} />}
      {fraction !== null && fraction >= WARNING_FRACTION && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="alert-triangle" size={15} tone="danger" />
          <Text variant="footnote" tone="danger" className="flex-1">
            {t('settings.storage.low')}
          </Text>
        </View>
      )}
    </View>
  );
}
