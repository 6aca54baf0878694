import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/primitives/Text';
import { useItem } from '../../hooks/vault/use-item';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { formatBytes, formatDateTime, formatDuration } from '../../lib/text/format';
import { formatFolderPath } from '../../lib/text/format-name';
import { getFolderPath, type Derivation, type Item } from '../../lib/vault';

const DERIVATION_LABELS: Readonly<Record<Derivation, string>> = {
  enhance: 'Enhanced from',
  trace: 'Traced from',
};

interface InfoRowProps {
  readonly label: string;
  /** Null omits the row. */
  readonly value: string | null;
  readonly isMono?: boolean;
}

function InfoRow({ label, value, isMono }: InfoRowProps): ReactElement | null {
  if (value === null) return null;
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 border-border py-2"
      style={{ borderTopWidth: StyleSheet.hairlineWidth }}
    >
      <Text variant="secondary" tone="secondary">
        {label}
      </Text>
      <Text variant={isMono ? 'footnote' : 'secondary'} isMono={isMono} className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

interface ItemInfoProps {
  readonly item: Item;
  readonly onOpenSource: (source: Item) => void;
}

export function ItemInfo({ item, onOpenSource }: ItemInfoProps): ReactElement {
  const { capturedAt, width, height, durationMs, derivation } = item;
  const folders = useVaultIndex((index) => index.folders);
  const source = useItem(item.derivedFromId);
  const derivationLabel = derivation && DERIVATION_LABELS[derivation];

  return (
    <View className="px-6 pt-2">
      <InfoRow label="Taken" value={capturedAt && formatDateTime(item.timelineMs)} />
      <InfoRow label="Added" value={formatDateTime(Date.parse(item.addedAt))} />
      <InfoRow
        label="Folder"
        value={formatFolderPath(getFolderPath(folders, item.folderId)) || null}
      />
      <InfoRow isMono label="Format" value={item.mime} />
      <InfoRow isMono label="Size" value={formatBytes(item.sizeBytes)} />
      <InfoRow isMono label="Dimensions" value={width && height ? `${width} × ${height}` : null} />
      <InfoRow isMono label="Length" value={durationMs ? formatDuration(durationMs) : null} />
      {derivationLabel && !source && <InfoRow label={derivationLabel} value="A deleted photo" />}
      {derivationLabel && source && (
        <View className="mt-2 overflow-hidden rounded-tile bg-fill">
          <Row
            label={derivationLabel}
            description={source.name}
            leading={
              <View className="overflow-hidden rounded-control">
                <ItemThumbnail item={source} size={44} hasBadges={false} />
              </View>
            }
            onPress={() => onOpenSource(source)}
          />
        </View>
      )}
    </View>
  );
}
