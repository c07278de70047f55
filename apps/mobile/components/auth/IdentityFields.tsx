import { ID_TYPES, type IdType } from '@cocuyo/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { useTranslation } from '../../hooks';
import { Column, Footnote, Group, SelectField, TextField } from '../ui';
import { PhoneField } from './accountFields';

const ID_KEYBOARD_TYPES: Record<IdType, KeyboardTypeOptions> = {
  CC: 'number-pad',
  CE: 'default',
  PP: 'default',
  NIT: 'numbers-and-punctuation',
};

/** The `phone`, `idType` and `idNumber` fields of a `Form`. */
export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  const [{ value: idType }] = useField<IdType>('idType');
  const idTypeOptions = ID_TYPES.map((value) => ({ value, label: t(`auth.idTypes.${value}`) }));

  return (
    <Column gap="small">
      <Group>
        <PhoneField />
        <SelectField
          name="idType"
          label={t('auth.fields.idType')}
          icon="card-account-details-outline"
          options={idTypeOptions}
        />
        <TextField
          name="idNumber"
          label={t('auth.fields.idNumber')}
          icon="pound"
          keyboardType={ID_KEYBOARD_TYPES[idType]}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Group>
      <Footnote>{t('auth.idHint')}</Footnote>
    </Column>
  );
}
