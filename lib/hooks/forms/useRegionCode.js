import { useLocales } from 'expo-localization';

/** The region in the phone's settings, such as 'PT', or null. */
export function useRegionCode() {
  return useLocales()[0].regionCode;
}
