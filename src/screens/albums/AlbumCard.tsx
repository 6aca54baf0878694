import type { ReactElement } from 'react';
import { Cover } from '../../components/items/Cover';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useAlbumSummary } from '../../hooks/vault/use-albums';
import { joinPhrases } from '../../messages/list-messages';
import type { Album } from '../../lib/vault';

export const ALBUM_CARD_PADDING = 8;
const MAX_FONT_SCALE = 1.5;

interface AlbumCardProps {
  readonly album: Album;
  /** Includes the padding. */
  readonly width: number;
  readonly onPress: (album: Album) => void;
}

export function AlbumCard({ album, width, onPress }: AlbumCardProps): ReactElement {
  const { cover, countText } = useAlbumSummary(album);
  return (
    <Touchable
      aria-label={joinPhrases([album.name, countText])}
      onPress={() => onPress(album)}
      style={{ width, padding: ALBUM_CARD_PADDING }}
    >
      <Cover item={cover} icon="book-open" size={width - 2 * ALBUM_CARD_PADDING} />
      <Text
        isBold
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="mt-2"
      >
        {album.name}
      </Text>
      <Text variant="footnote" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {countText}
      </Text>
    </Touchable>
  );
}
