import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../DeviceLocale';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0].languageTag,
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  };
}
