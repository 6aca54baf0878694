import { Catalog } from '../../lib/catalog/catalog';
import { defineSessionState } from '../session/session-state';

export const getCatalog = defineSessionState(({ vault }) => new Catalog(vault));
