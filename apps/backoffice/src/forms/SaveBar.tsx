import { Button, Card, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useTranslator } from '../locales/useTranslator';
import type { ApiForm } from './useApiForm';

/** Mount it while a page-long form has unsaved changes: it saves them, and asks before leaving. */
export function SaveBar<Values>({ form }: { form: ApiForm<Values> }): ReactNode {
  const { t } = useTranslator();
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());

  const hasFieldErrors = Object.keys(form.fields.errors).length > 0;
  const errorMessage = hasFieldErrors ? t('validation.checkFields') : form.errorMessage;

  return (
    <Card
      pos="sticky"
      bottom={14}
      padding="sm"
      shadow="lg"
      bg="var(--mantine-color-body)"
      style={{ zIndex: 2 }}
    >
      <Group justify="space-between" wrap="nowrap" pl="xs">
        <Text role="status" size="sm" fw={500} c={errorMessage ? 'danger' : undefined}>
          {errorMessage ?? t('common.unsavedChanges')}
        </Text>
        <Button type="submit" loading={form.isPending}>
          {t('common.save')}
        </Button>
      </Group>
      <Modal
        opened={blocker.state === 'blocked'}
        onClose={() => blocker.reset?.()}
        title={t('common.discardTitle')}
        withCloseButton={false}
      >
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={() => blocker.reset?.()}>
            {t('common.keepEditing')}
          </Button>
          <Button color="danger" onClick={() => blocker.proceed?.()}>
            {t('common.discard')}
          </Button>
        </Group>
      </Modal>
    </Card>
  );
}
