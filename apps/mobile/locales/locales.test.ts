import { API_ERRORS, BACK_OFFICE_ERRORS } from '@cocuyo/core';
import { TRANSLATORS } from '.';
import * as en from './en';
import * as es from './es';

// Only the routes of the back office and of points of sale return these.
const CODES_OUTSIDE_THE_APP = [
  ...Object.keys(BACK_OFFICE_ERRORS),
  'claim_already_settled',
  'invalid_api_key',
  'payment_already_voided',
];

function listPlaceholders(section, path = '') {
  if (typeof section === 'string') {
    return [...new Set(section.match(/%\{\w+\}/g))].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(section)
    .filter(([key]) => key !== 'apiErrors')
    .flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

it('has Spanish for every API error that the app can receive', () => {
  const untranslatedCodes = Object.keys(API_ERRORS)
    .filter((code) => !CODES_OUTSIDE_THE_APP.includes(code))
    .filter(
      (code) =>
        TRANSLATORS.es.translateError({ kind: 'api', code, error: 'English' }) === 'English',
    );

  expect(untranslatedCodes).toEqual([]);
});

it('translates an API error by code and formats its amount', () => {
  const error = {
    kind: 'api',
    code: 'price_changed',
    error: 'The price has changed',
    details: { totalCop: 45_000 },
  };

  expect(TRANSLATORS.es.translateError(error)).toBe('El precio cambió. El nuevo total es $45.000.');
});

it("falls back to the API's text for an unknown code", () => {
  const error = { kind: 'api', code: 'added_after_release', error: 'The venue is closed' };

  expect(TRANSLATORS.es.translateError(error)).toBe('The venue is closed');
});
