import type { Derivation, Item } from '../../lib/vault';
import type { LabelKey } from '../../messages/message-types';
import { t } from '../../messages/translate';

const DERIVATION_KEYS: Readonly<Partial<Record<Derivation, LabelKey>>> = {
  edit: 'tools.derivation.edit',
  enhance: 'tools.derivation.enhance',
  trace: 'tools.derivation.trace',
};

export function describeDerivation(derivation: Derivation): string {
  return t(DERIVATION_KEYS[derivation] ?? 'tools.derivation.unknown');
}

export function formatResolution({ width, height }: Pick<Item, 'width' | 'height'>): string | null {
  return width && height ? `${width}×${height}` : null;
}
