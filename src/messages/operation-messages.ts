import type { OperationTitle } from '../services/operations/operation-title';
import { errors } from './catalogs/en/errors';
import { operations } from './catalogs/en/operations';
import { formatBytes } from './format';
import { t } from './translate';
import { describeStorageError, describeVaultError } from './vault-messages';

export function describeOperationTitle(title: OperationTitle): string {
  if (typeof title === 'string') return t(`operations.phases.${title}`);
  return title.code === 'copyingTo'
    ? t('operations.titles.copyingTo', { destination: title.label })
    : t(`operations.titles.${title.code}`, { count: title.itemCount });
}

export function describeShortage(requiredBytes: number, freeBytes: number): string {
  return t('operations.shortage', {
    requiredSize: formatBytes(requiredBytes),
    freeSize: formatBytes(freeBytes),
  });
}

function isCodeOf<Code extends string>(group: Record<Code, string>, code: string): code is Code {
  return code in group;
}

/** Words the `code` of an `OperationStop`. An area words the codes of its own errors. */
export function describeStopCode(code: string): string {
  if (code === 'cancelled') return t('errors.cancelled');
  if (isCodeOf(errors.storage, code)) return describeStorageError(code);
  if (isCodeOf(errors.vault, code)) return describeVaultError(code);
  return isCodeOf(operations.guards, code)
    ? t(`operations.guards.${code}`)
    : t('errors.unexpected');
}
