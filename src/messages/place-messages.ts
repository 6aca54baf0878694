import type { Place } from '../lib/places/find-place';
import { getCountryName } from '../lib/places/town-list';
import { activeLocale } from './active-locale';
import { t } from './translate';

export function formatPlace({ town, countryCode, isNearby }: Place): string {
  const country = getCountryName(countryCode, activeLocale.getState().language);
  const isCityState = town === getCountryName(countryCode, 'en');
  const place = isCityState ? country : t('places.townAndCountry', { town, country });
  return isNearby ? t('places.near', { place }) : place;
}
