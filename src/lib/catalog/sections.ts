import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import type { Item } from '../vault';
import { findPartitionPoint } from './partition-point';

/** A run of consecutive items under one header. */
export interface Section {
  /** The lowest sort value that belongs to the section, such as the first instant of a month. */
  readonly key: number;
  readonly startIndex: number;
  readonly endIndex: number;
}

/** Groups `items`, which descend by `getValue`, with one binary search per section. */
export function createSections(
  items: readonly Item[],
  getValue: (item: Item) => number,
  getKey: (value: number) => number = (value) => value,
): Section[] {
  const sections: Section[] = [];
  for (let startIndex = 0; startIndex < items.length;) {
    const key = getKey(getValue(items[startIndex]!));
    const endIndex = findPartitionPoint(
      startIndex + 1,
      items.length,
      (index) => getValue(items[index]!) >= key,
    );
    sections.push({ key, startIndex, endIndex });
    startIndex = endIndex;
  }
  return sections;
}

const getItemTime = (item: Item): number => item.timelineMs;

export function createMonthSections(items: readonly Item[]): Section[] {
  return createSections(items, getItemTime, (timeMs) => startOfMonth(timeMs).getTime());
}

export function createYearSections(items: readonly Item[]): Section[] {
  return createSections(items, getItemTime, (timeMs) => startOfYear(timeMs).getTime());
}

/** The years in which `items` has entries, newest first. */
export function getYears(items: readonly Item[]): number[] {
  return createYearSections(items).map((section) => new Date(section.key).getFullYear());
}
