import { Button, Card, FileButton, Progress, Text } from '@mantine/core';
import { IconUpload } from '@tabler/icons-react';
import { type ReactNode, useRef } from 'react';
import { useBeforeUnload } from 'react-router';
import type { UploadProgress } from '../api/useFileUploads';
import { useTranslator } from '../locales/useTranslator';

interface UploadButtonProps {
  label: string;
  accept: string;
  uploads: { uploadFiles: (files: File[]) => void; progress: UploadProgress | null };
}

export function UploadButton({ label, accept, uploads }: UploadButtonProps): ReactNode {
  const resetRef = useRef<() => void>(null);

  function handleFiles(files: File[]): void {
    uploads.uploadFiles(files);
    // Otherwise choosing the same file again, to retry it, would raise no change event.
    resetRef.current?.();
  }

  return (
    <FileButton multiple accept={accept} resetRef={resetRef} onChange={handleFiles}>
      {(props) => (
        <Button
          {...props}
          leftSection={<IconUpload size={18} />}
          loading={uploads.progress !== null}
        >
          {label}
        </Button>
      )}
    </FileButton>
  );
}

export function UploadProgressBar({
  fileIndex,
  fileCount,
  fileProgress,
}: UploadProgress): ReactNode {
  const { t } = useTranslator();
  const label = t('common.uploading', { fileNumber: fileIndex + 1, fileCount });
  useBeforeUnload((event) => event.preventDefault());

  return (
    <Card>
      <Text size="sm" mb="xs">
        {label}
      </Text>
      <Progress
        aria-label={label}
        value={((fileIndex + fileProgress) / fileCount) * 100}
        animated
      />
    </Card>
  );
}
