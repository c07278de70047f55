import { formatAmountEdit, getAmountCop } from './amountInput';

function typeKeys(keys, language) {
  return [...keys].reduce((text, key) => formatAmountEdit(text, text + key, language), '');
}

describe.each(['es', 'en'])('in %s', (language) => {
  it.each(['85500', '85.500', '85,500', '$ 85.500', '85.500,00'])(
    'reads the keys %s as 85,500',
    (keys) => {
      expect(getAmountCop({ amount: typeKeys(keys, language) })).toBe(85_500);
    },
  );
});

it('groups digits as they are typed', () => {
  expect(typeKeys('1200000', 'es')).toBe('1.200.000');
});

it.each(['485.000', '485000', '$ 485.000,00'])('regroups the pasted text %s as 485,000', (text) => {
  expect(formatAmountEdit('', text, 'en')).toBe('485,000');
});

it('regroups after a deletion', () => {
  expect(formatAmountEdit('85,000', '85,00', 'en')).toBe('8,500');
});

it('leaves the ambiguous 85.5 as typed', () => {
  expect(typeKeys('85.5', 'es')).toBe('85.5');
});
