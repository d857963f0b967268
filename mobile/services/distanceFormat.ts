import { getLocales } from 'expo-localization';
import { deviceLocale } from './format';
import { i18n } from './i18n';

const KM_A_MILE = 1.609344;

const { measurementSystem, regionCode } = getLocales()[0];

/** A browser names no system, so there the region decides. British roads are in miles too. */
const inMiles = measurementSystem
  ? measurementSystem !== 'metric'
  : regionCode === 'US' || regionCode === 'GB';

export const distanceUnitKm = inMiles ? KM_A_MILE : 1;

const oneDecimal = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });

/** 350 m, 1.2 km or 14 km; 0.2 mi where people use miles. */
export function formatDistance(km: number): string {
  if (!inMiles && km < 0.975) {
    return i18n.t('venues.distance.metres', { value: Math.max(50, Math.round(km * 20) * 50) });
  }
  const units = Math.max(0.1, km / distanceUnitKm);
  const value = oneDecimal.format(units < 5 ? units : Math.round(units));
  return i18n.t(inMiles ? 'venues.distance.miles' : 'venues.distance.kilometres', { value });
}

/** The radius is set in kilometres, so those who use miles see both. */
export function formatRadius(km: number): string {
  const metric = i18n.t('venues.distance.kilometres', { value: km });
  return inMiles ? i18n.t('venues.distance.both', { metric, miles: formatDistance(km) }) : metric;
}
