import type { Derivation, Item } from '../../lib/vault';

export const DERIVATION_LABELS: Readonly<Record<Derivation, string>> = {
  edit: 'Edited copy',
  enhance: 'Enhanced copy',
  trace: 'Trace photo',
};

export function formatResolution({ width, height }: Pick<Item, 'width' | 'height'>): string | null {
  return width && height ? `${width}×${height}` : null;
}
