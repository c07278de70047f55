import {
  EMAIL_CODE_LENGTH,
  type IdType,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  parseEmail,
  parseEmailCode,
  parseIdNumber,
  parsePhone,
} from '@cocuyo/core';
import { boolean, type Schema, string } from 'yup';
import type { Translator } from '../../locales';

type AccountField =
  | 'name'
  | 'email'
  | 'currentPassword'
  | 'newPassword'
  | 'phone'
  | 'idNumber'
  | 'acceptedTerms'
  | 'code';

/** Returns a Yup rule for each account field. `idNumber` reads the form's `idType`. */
export function createAccountRules(t: Translator['t']): Record<AccountField, Schema> {
  const password = string()
    .required(t('auth.validation.password'))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.maxLength', { length: MAX_PASSWORD_LENGTH }));

  return {
    name: string()
      .trim()
      .required(t('auth.validation.name'))
      .max(MAX_NAME_LENGTH, t('auth.validation.maxLength', { length: MAX_NAME_LENGTH })),
    email: string().test(
      'email',
      t('auth.validation.email'),
      (text = '') => parseEmail(text) !== null,
    ),
    currentPassword: password,
    newPassword: password.min(
      MIN_PASSWORD_LENGTH,
      t('auth.validation.minLength', { length: MIN_PASSWORD_LENGTH }),
    ),
    phone: string().test(
      'phone',
      t('auth.validation.phone'),
      (text = '') => parsePhone(text) !== null,
    ),
    idNumber: string().test(
      'idNumber',
      t('auth.validation.idNumber'),
      (text = '', { parent }) => parseIdNumber(parent.idType as IdType, text) !== null,
    ),
    code: string().test(
      'code',
      t('auth.validation.code', { length: EMAIL_CODE_LENGTH }),
      (text = '') => parseEmailCode(text) !== null,
    ),
    acceptedTerms: boolean().isTrue(t('auth.validation.terms')),
  };
}
