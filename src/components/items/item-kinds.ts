import type { ItemKind } from '../../lib/vault/entities';
import type { IconName } from '../Icon';

export const KIND_ICONS: Readonly<Record<ItemKind, IconName>> = {
  photo: 'image',
  video: 'film',
  pdf: 'file-text',
  audio: 'mic',
  other: 'file',
};
