const UNKNOWN_ID = '0194a1b2-c3d4-7e5f-8a6b-7c8d9e0f1a2b';
export const OVERSIZED_TEXT = 'a'.repeat(20_000);

// Each list has values that no field of its type accepts (`invalid`), and values that a field may
// accept or refuse (`extreme`).
const TEXT_VALUES = {
  invalid: [OVERSIZED_TEXT],
  extreme: [
    '',
    'Sara\0Gil',
    'Sara\ud800Gil',
    'sara\0@example.com',
    'https://example.com/\0\ud800',
    `%_\\'" & | ! :* ( 🎉\\`,
    UNKNOWN_ID,
    '999999999999999999999',
    '0000-01-01',
    '2027-02-30',
    '2099-12-31',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59.999999999-23:59',
    `2027-01-09T00:00:00.${'1'.repeat(200)}Z`,
    '9999-12-31T23:59:59-05:00',
  ],
};
const NUMBER_VALUES = {
  invalid: [-(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 2 ** 63, Number.MAX_VALUE],
  extreme: [-180, -90, -1, 0, Number.MIN_VALUE, 1e-200, 1.5, 90, 2 ** 31 - 1, 2 ** 31],
};
const ID_VALUES = {
  invalid: ['', '1', 'not-an-id', `${UNKNOWN_ID}\0`, OVERSIZED_TEXT],
  extreme: [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '00000000-0000-0000-0000-000000000000'],
};
const ENUM_VALUES = { invalid: ['unknown', '\0', 'constructor'], extreme: [''] };
const CONTAINER_VALUES = { invalid: ['text', Array(5_000).fill('a')], extreme: [[], {}] };

/** Encodes `value` in each shape that a list's sort key has. */
function forgeCursors(value) {
  const sortKeys = [
    value,
    [value, UNKNOWN_ID],
    { id: UNKNOWN_ID, startsAt: value, endsAt: value },
    { id: UNKNOWN_ID, dateTime: value, name: value },
    { id: UNKNOWN_ID, lastId: UNKNOWN_ID, syncToken: value, value },
  ];
  return sortKeys.map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));
}

const CURSOR_VALUES = {
  invalid: ['not a cursor', '\0', OVERSIZED_TEXT],
  extreme: [
    null,
    ...TEXT_VALUES.extreme,
    ...NUMBER_VALUES.invalid,
    ...NUMBER_VALUES.extreme,
  ].flatMap(forgeCursors),
};

const VALUES_BY_TYPE = {
  array: CONTAINER_VALUES,
  boolean: ENUM_VALUES,
  integer: NUMBER_VALUES,
  number: NUMBER_VALUES,
  object: CONTAINER_VALUES,
};

/** Returns the values to try in the field `name`, whose JSON Schema is `schema`. */
export function getFieldValues(name, schema) {
  if (name === 'cursor') return CURSOR_VALUES;
  if (schema.format === 'uuid') return ID_VALUES;
  if (schema.enum) return ENUM_VALUES;
  return VALUES_BY_TYPE[schema.type] ?? TEXT_VALUES;
}
