import type { ItemKind } from '../../lib/vault';
import type { IconName } from '../primitives/Icon';

export const KIND_ICONS: Readonly<Record<ItemKind, IconName>> = {
  photo: 'image',
  video: 'film',
  pdf: 'file-text',
  audio: 'mic',
  other: 'file',
};
