import type { Vault } from '../vault';

/** The part of a vault from which the catalog is derived. */
export type CatalogSource = Pick<Vault, 'getIndex' | 'getItem' | 'subscribe'>;
