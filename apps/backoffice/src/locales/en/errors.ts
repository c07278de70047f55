import { EMAIL_CODE_LENGTH, type ErrorCode, MIN_TICKET_PRICE_COP } from '@cocuyo/core';

export const validation = {
  required: 'Fill in this field',
  invalid: 'Check this value',
  amount: 'Enter whole pesos, such as 85,500',
  min: 'The minimum is %{limit}',
  max: 'The maximum is %{limit}',
  minLength: 'Use at least %{limit} characters',
  maxLength: 'Use at most %{limit} characters',
  checkFields: 'Not saved. Check the fields marked in red.',
};

/** By the name of a request's field: its rules other than a length or a range. */
export const fieldRules = {
  capacity: 'Enter a whole number',
  code: `Enter the ${EMAIL_CODE_LENGTH} digits from the email`,
  commissionBasisPoints: 'Enter a percentage from 0 to 100, such as 8.5',
  creditCop: 'The credit cannot exceed the price',
  email: 'Enter an address such as name@example.com',
  endsAt: 'The end must be after the start, and in the future',
  hours: 'Give every shift an opening and a closing time',
  idNumber: 'This number is not valid for the ID type',
  lat: 'Enter a position in Colombia, such as 4.6486, -74.0628',
  priceCop: `Enter 0 for free entry, or at least ${MIN_TICKET_PRICE_COP}`,
  returnDeadlineHours: 'Enter a whole number',
  stampGoal: 'Enter a whole number',
  taxId: 'Check the NIT and its check digit',
};

/** Replaces the API's English text where that is written for developers. */
export const apiErrors: Partial<Record<ErrorCode, string>> = {
  idempotency_key_reused: 'Your earlier attempt was saved. Close this form to see it.',
  payout_exceeds_owed: 'The venue is owed only %{owedCop}',
};
