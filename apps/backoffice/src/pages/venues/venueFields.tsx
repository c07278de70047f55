import { VENUE_CATEGORIES } from '@cocuyo/core';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldGroupProps } from '../../forms/useApiForm';
import { useTranslator } from '../../locales/useTranslator';

const COLUMN_COUNTS = { base: 1, xs: 2 };

export function IdentityFields({ fields }: FieldGroupProps<'name' | 'category'>): ReactNode {
  const { t } = useTranslator();
  return (
    <SimpleGrid cols={COLUMN_COUNTS}>
      <TextInput label={t('common.name')} data-autofocus {...fields.getInputProps('name')} />
      <NativeSelect
        label={t('profile.category')}
        data={VENUE_CATEGORIES.map((value) => ({ value, label: t(`profile.categories.${value}`) }))}
        {...fields.getInputProps('category')}
      />
    </SimpleGrid>
  );
}

export function LocationFields({
  fields,
}: FieldGroupProps<'address' | 'neighborhood' | 'city' | 'coordinates'>): ReactNode {
  const { t } = useTranslator();
  return (
    <SimpleGrid cols={COLUMN_COUNTS}>
      <TextInput label={t('profile.address')} {...fields.getInputProps('address')} />
      <TextInput label={t('profile.neighborhood')} {...fields.getInputProps('neighborhood')} />
      <TextInput label={t('profile.city')} {...fields.getInputProps('city')} />
      <TextInput
        label={t('profile.coordinates')}
        description={t('profile.coordinatesHint')}
        {...fields.getInputProps('coordinates')}
        error={fields.errors.lat}
      />
    </SimpleGrid>
  );
}

export function ContractFields({
  fields,
}: FieldGroupProps<'taxId' | 'commissionBasisPoints'>): ReactNode {
  const { t } = useTranslator();
  return (
    <SimpleGrid cols={COLUMN_COUNTS}>
      <TextInput
        label="NIT"
        description={t('contract.taxIdHint')}
        {...fields.getInputProps('taxId')}
      />
      <TextInput
        label={t('contract.commission')}
        description={t('settlement.commissionCaption')}
        inputMode="decimal"
        rightSection="%"
        {...fields.getInputProps('commissionBasisPoints')}
      />
    </SimpleGrid>
  );
}
