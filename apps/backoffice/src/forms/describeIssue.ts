import type { z } from 'zod';
import type { Translator } from '../locales/createTranslator';
import { fieldRules } from '../locales/en';

function hasFieldRule(field: string): field is keyof typeof fieldRules {
  return field in fieldRules;
}

/** Returns the message for a `field` whose value the schema or the server refused. */
export function describeInvalidField({ t }: Translator, field: string): string {
  return hasFieldRule(field) ? t(`fieldRules.${field}`) : t('validation.invalid');
}

/** Zod's messages are written for developers, so users get these instead. */
export function describeIssue(translator: Translator, issue: z.core.$ZodIssue): string {
  const { t, formatInteger } = translator;
  const field = String(issue.path[0]);

  if (issue.input === '') {
    return t('validation.required');
  }
  if (issue.code === 'too_big' && field !== 'commissionBasisPoints') {
    const limit = formatInteger(Number(issue.maximum));
    return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.max', { limit });
  }
  if (issue.code === 'too_small') {
    const limit = formatInteger(Number(issue.minimum));
    return t(issue.origin === 'string' ? 'validation.minLength' : 'validation.min', { limit });
  }
  if (issue.code === 'invalid_type' && field.endsWith('Cop')) {
    return t('validation.amount');
  }
  return describeInvalidField(translator, field);
}
