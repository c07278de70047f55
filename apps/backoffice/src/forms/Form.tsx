import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorAlert } from '../components/ErrorAlert';
import type { FormSubmission } from './useApiForm';

interface FormProps {
  form: FormSubmission;
  submitLabel: string;
  children: ReactNode;
}

export function Form({ form, submitLabel, children }: FormProps): ReactNode {
  return (
    <form noValidate onSubmit={form.handleSubmit}>
      <Stack>
        {children}
        {form.errorMessage && <ErrorAlert>{form.errorMessage}</ErrorAlert>}
        <Button type="submit" loading={form.isPending} mt="xs">
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
