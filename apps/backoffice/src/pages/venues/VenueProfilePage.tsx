import { updateVenueRequestSchema } from '@cocuyo/core/schemas';
import { Card, SimpleGrid, Stack, Switch, TagsInput, Textarea, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { showSuccess } from '../../components/notifications';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { AmountInput } from '../../forms/AmountInput';
import { parseCoordinatesField, parseIntegerField } from '../../forms/parseFields';
import { SaveBar } from '../../forms/SaveBar';
import { useApiForm } from '../../forms/useApiForm';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { HoursInput } from './HoursInput';
import { PhotosSection } from './PhotosSection';
import { IdentityFields, LocationFields } from './venueFields';

function VenueProfileForm(): ReactNode {
  const { t, formatInteger } = useTranslator();
  const venue = useVenue();
  const form = useApiForm({
    initialValues: {
      name: venue.name,
      category: venue.category,
      description: venue.description,
      tags: venue.tags,
      acceptsReservations: venue.acceptsReservations,
      address: venue.address,
      neighborhood: venue.neighborhood,
      city: venue.city,
      coordinates: `${venue.lat.toFixed(6)}, ${venue.lng.toFixed(6)}`,
      arrivalNotes: venue.arrivalNotes,
      hours: venue.hours,
      stampGoal: String(venue.stampGoal),
      stampMinimumCop: formatInteger(venue.stampMinimumCop),
      stampRewardCop: formatInteger(venue.stampRewardCop),
    },
    schema: updateVenueRequestSchema,
    parseValues: ({ coordinates, ...values }) => ({
      ...values,
      ...parseCoordinatesField(coordinates),
      stampGoal: parseIntegerField(values.stampGoal),
      stampMinimumCop: parseIntegerField(values.stampMinimumCop),
      stampRewardCop: parseIntegerField(values.stampRewardCop),
    }),
    sendRequest: (request) => apiClient.patch(`/manage/venues/${venue.id}`, request),
    onSuccess: () => showSuccess(t('common.saved')),
  });
  const { getInputProps } = form.fields;

  return (
    <form noValidate onSubmit={form.handleSubmit}>
      <Stack gap="lg">
        <Section title={t('profile.details')}>
          <Card>
            <Stack>
              <IdentityFields fields={form.fields} />
              <Textarea
                label={t('profile.about')}
                autosize
                minRows={3}
                {...getInputProps('description')}
              />
              <TagsInput
                label={t('profile.tags')}
                description={t('profile.tagsHint')}
                {...getInputProps('tags')}
              />
              <Switch
                label={t('profile.acceptsReservations')}
                {...getInputProps('acceptsReservations', { type: 'checkbox' })}
              />
            </Stack>
          </Card>
        </Section>
        <Section title={t('profile.location')}>
          <Card>
            <Stack>
              <LocationFields fields={form.fields} />
              <Textarea
                label={t('profile.arrivalNotes')}
                description={t('profile.arrivalNotesHint')}
                autosize
                minRows={2}
                {...getInputProps('arrivalNotes')}
              />
            </Stack>
          </Card>
        </Section>
        <Section title={t('hours.title')} description={t('hours.description')}>
          <Card>
            <HoursInput {...getInputProps('hours')} />
          </Card>
        </Section>
        <Section title={t('profile.stampCard')} description={t('profile.stampCardHint')}>
          <Card>
            <SimpleGrid cols={{ base: 1, md: 3 }}>
              <TextInput
                label={t('profile.stampGoal')}
                inputMode="numeric"
                {...getInputProps('stampGoal')}
              />
              <AmountInput label={t('profile.stampReward')} {...getInputProps('stampRewardCop')} />
              <AmountInput
                label={t('profile.stampMinimum')}
                {...getInputProps('stampMinimumCop')}
              />
            </SimpleGrid>
          </Card>
        </Section>
        {form.fields.isDirty() && <SaveBar form={form} />}
      </Stack>
    </form>
  );
}

export function VenueProfilePage(): ReactNode {
  const { t } = useTranslator();
  return (
    <Page title={t('navigation.profile')} description={t('profile.description')}>
      <PhotosSection />
      <VenueProfileForm />
    </Page>
  );
}
