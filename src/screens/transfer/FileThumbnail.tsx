import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { PrivateImage } from '../../components/media/PrivateImage';
import { Icon } from '../../components/primitives/Icon';
import { useSession } from '../../hooks/session/use-session';
import { useItem } from '../../hooks/vault/use-item';
import { loadSourceThumbnail } from '../../services/import/source-thumbnails';

function SourcePicture({ uri }: { readonly uri: string }): ReactElement {
  const session = useSession();
  const [dataUri, setDataUri] = useState<string | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void loadSourceThumbnail(session, uri, controller.signal).then(
      (result) => result && setDataUri(result),
    );
    return () => controller.abort();
  }, [session, uri]);
  if (!dataUri) return <Icon name="file" tone="secondary" />;
  return <PrivateImage uri={dataUri} style={StyleSheet.absoluteFill} />;
}

interface FileThumbnailProps {
  readonly uri: string;
  /** The item that holds the file, once there is one. */
  readonly itemId?: string;
  readonly size: number;
}

/** Decorative: the text beside it names the file. */
export function FileThumbnail({ uri, itemId, size }: FileThumbnailProps): ReactElement {
  const item = useItem(itemId ?? null);
  return (
    <View
      aria-hidden
      testID="file-thumbnail"
      className="items-center justify-center overflow-hidden rounded-control bg-fill"
      style={{ width: size, height: size }}
    >
      {item ? (
        <ItemThumbnail item={item} size={size} hasBadges={false} />
      ) : (
        <SourcePicture key={uri} uri={uri} />
      )}
    </View>
  );
}
