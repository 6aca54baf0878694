import type { Size } from '../../lib/geometry';
import type { Derivation } from '../../lib/vault';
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

export function formatResolution(size: Size | null): string | undefined {
  return size ? `${size.width}×${size.height}` : undefined;
}
