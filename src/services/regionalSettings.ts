/** The phone's regional settings. */
export interface RegionalSettings {
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
}
