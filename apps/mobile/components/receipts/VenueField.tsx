import { useField } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { Column, FieldError, Group, ListRow, SearchField } from '../ui';
import { VenueMatches } from '../venues/VenueMatches';
import type { ClaimValues } from './claimValues';

export function VenueField(): ReactNode {
  const { t } = useTranslation();
  const [{ value: venue }, , { setValue }] = useField<ClaimValues['venue']>('venue');
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();

  if (venue) {
    return (
      <Group>
        <ListRow
          icon="storefront-outline"
          title={venue.name}
          value={t('receipts.changeVenue')}
          onPress={() => setValue(null)}
        />
      </Group>
    );
  }
  return (
    <Column gap="small">
      <SearchField
        label={t('receipts.searchVenue')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FieldError name="venue" />
      {name !== '' && <VenueMatches name={name} onSelect={setValue} />}
    </Column>
  );
}
