import { DEFAULT_LANGUAGE } from '@cocuyo/core';
import { createContext, use } from 'react';
import { createTranslator, type Translator } from './createTranslator';

export const TranslatorContext = createContext(createTranslator(DEFAULT_LANGUAGE));

export function useTranslator(): Translator {
  return use(TranslatorContext);
}
