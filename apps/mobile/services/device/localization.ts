import { getLocales } from 'expo-localization';

export interface Localization {
  /** The ISO 639 code of the phone's preferred language at launch. */
  languageCode: string | null;
}

export const localization: Localization = { languageCode: getLocales()[0].languageCode };
