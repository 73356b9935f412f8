import { useServices } from '../services/useServices';

/** Returns the device's own locale, which decides the decimal separator on its keypad. */
export function useInputLocale(): string {
  return useServices().deviceRegion.languageTag;
}
