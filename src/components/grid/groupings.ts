import type { ItemQuery } from '../../lib/catalog/item-query';
import { getRemainingDayCount } from '../../lib/catalog/retention';
import {
  createMonthSections,
  createSections,
  createYearSections,
  type Section,
} from '../../lib/catalog/sections';
import { formatMonth, formatYear } from '../../messages/format';
import { t } from '../../messages/translate';
import type { Item, VaultProperties } from '../../lib/vault';

/** How a list is divided under headers. */
export interface Grouping {
  readonly isTimelineOrder: boolean;
  readonly createSections: (items: readonly Item[], properties: VaultProperties) => Section[];
  readonly getTitle: (section: Section) => string;
}

const BY_MONTH: Grouping = {
  isTimelineOrder: true,
  createSections: createMonthSections,
  getTitle: ({ key }) => formatMonth(key),
};

/** The queries whose order has headers. */
export type GridQuery = Exclude<ItemQuery, { type: 'ids' | 'papers' }>;

export const GROUPINGS: Readonly<Record<GridQuery['type'], Grouping>> = {
  timeline: BY_MONTH,
  favorites: BY_MONTH,
  album: BY_MONTH,
  search: BY_MONTH,
  person: BY_MONTH,
  onThisDay: {
    isTimelineOrder: true,
    createSections: createYearSections,
    getTitle: ({ key }) => formatYear(key),
  },
  recentlyDeleted: {
    isTimelineOrder: false,
    createSections: (items, properties) =>
      createSections(items, (item) =>
        getRemainingDayCount(item.deletedAt!, properties, new Date()),
      ),
    getTitle: ({ key }) =>
      key === 0 ? t('items.grid.lastDay') : t('items.grid.daysLeft', { count: key }),
  },
};
