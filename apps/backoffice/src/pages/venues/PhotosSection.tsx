import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGABYTES,
  MAX_VENUE_PHOTO_COUNT,
  PHOTO_FORMATS,
} from '@cocuyo/core';
import { AspectRatio, Card, Group, Image, SimpleGrid } from '@mantine/core';
import { IconPhoto } from '@tabler/icons-react';
import type { AxiosRequestConfig } from 'axios';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { useFileUploads } from '../../api/useFileUploads';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyPanel } from '../../components/EmptyPanel';
import { ErrorAlert } from '../../components/ErrorAlert';
import { RequestButton } from '../../components/RequestButton';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { UploadButton, UploadProgressBar } from '../../components/uploads';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

// With these types, and without image/heic, iOS converts a camera photo to JPEG.
const ACCEPTED_TYPES = PHOTO_FORMATS.map((format) => `image/${format}`).join(',');

function PhotoCard({ photoUrl, index }: { photoUrl: string; index: number }): ReactNode {
  const { t } = useTranslator();
  const path = `/manage/venues/${useVenue().id}/photos`;
  const config = { params: { photoUrl } };

  return (
    <Card padding="sm">
      <Card.Section>
        <AspectRatio ratio={1.65}>
          <Image src={photoUrl} alt={t('photos.photo', { number: index + 1 })} />
        </AspectRatio>
      </Card.Section>
      <Group justify="space-between" gap="xs" mt="sm">
        {index === 0 ? (
          <StatusBadge tone="attention" label={t('photos.cover')} />
        ) : (
          <RequestButton
            variant="default"
            sendRequest={() => apiClient.post(`${path}/cover`, undefined, config)}
          >
            {t('photos.makeCover')}
          </RequestButton>
        )}
        <ConfirmButton
          label={t('common.remove')}
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          successMessage={t('photos.removed')}
          sendRequest={() => apiClient.delete(path, config)}
        />
      </Group>
    </Card>
  );
}

export function PhotosSection(): ReactNode {
  const { t, translateError } = useTranslator();
  const { id, photoUrls } = useVenue();

  /** Resolves to the file's error message, if it has one. */
  async function uploadPhoto(file: File, config: AxiosRequestConfig): Promise<string[]> {
    if (file.size > MAX_PHOTO_BYTES) {
      return [`${file.name}: ${t('common.fileTooLarge', { megabytes: MAX_PHOTO_MEGABYTES })}`];
    }
    try {
      await apiClient.post(`/manage/venues/${id}/photos`, file, config);
      return [];
    } catch (error) {
      return [`${file.name}: ${translateError(error)}`];
    }
  }
  const uploads = useFileUploads(uploadPhoto);

  return (
    <Section
      title={t('photos.title')}
      description={t('photos.description', {
        limit: MAX_VENUE_PHOTO_COUNT,
        megabytes: MAX_PHOTO_MEGABYTES,
      })}
      actions={<UploadButton label={t('photos.add')} accept={ACCEPTED_TYPES} uploads={uploads} />}
    >
      {uploads.progress && <UploadProgressBar {...uploads.progress} />}
      {uploads.results.map((message, index) => (
        <ErrorAlert key={index}>{message}</ErrorAlert>
      ))}
      {photoUrls.length === 0 ? (
        <EmptyPanel
          icon={IconPhoto}
          title={t('photos.emptyTitle')}
          description={t('photos.empty')}
        />
      ) : (
        <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
          {photoUrls.map((photoUrl, index) => (
            <PhotoCard key={photoUrl} photoUrl={photoUrl} index={index} />
          ))}
        </SimpleGrid>
      )}
    </Section>
  );
}
