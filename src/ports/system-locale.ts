/** The user's language and regional settings. */
export interface SystemLocale {
  /** BCP 47, most preferred first. A language that the system sets for this app alone leads. */
  readonly languageTags: readonly string[];
  /** 0 is Sunday. Null if unknown. */
  readonly firstWeekday: number | null;
  /** Null if unknown. */
  readonly uses24HourClock: boolean | null;
}
