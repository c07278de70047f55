import { useServices } from '../context/ServicesContext';
import { getTranslator, type Translator } from '../locales';
import { useAppSelector } from '../store/hooks';

export function useTranslation(): Translator {
  const { localization } = useServices();
  const preference = useAppSelector((state) => state.preferences.language);
  return getTranslator(preference, localization.languageCode);
}
