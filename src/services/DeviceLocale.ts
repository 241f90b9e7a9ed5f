export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code of the phone's region. */
  countryCode: string;
  uses24HourClock: boolean;
}
