const WEEKDAYS = { sunday: 0, monday: 1, friday: 5, saturday: 6 };

// Unicode CLDR 48 week data. Hermes has no Intl.Locale to supply it.
const SUNDAY_COUNTRIES = `
  AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH
  MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`
  .trim()
  .split(/\s+/);
const SATURDAY_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(
  ' ',
);

/** Returns the day on which the week starts, where 0 is Sunday. `countryCode` is ISO 3166-1 alpha-2. */
export function getFirstWeekday(countryCode: string): number {
  if (SUNDAY_COUNTRIES.includes(countryCode)) {
    return WEEKDAYS.sunday;
  }
  if (SATURDAY_COUNTRIES.includes(countryCode)) {
    return WEEKDAYS.saturday;
  }
  return countryCode === 'MV' ? WEEKDAYS.friday : WEEKDAYS.monday;
}
