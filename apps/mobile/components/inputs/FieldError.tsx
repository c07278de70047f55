import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks';
import { Text } from '../typography/Text';

/** Shows the error of a Formik field once the field has been touched. */
export function FieldError({ name }: { name: string }): ReactNode {
  const [, { touched, error }] = useField(name);
  useAnnouncement(touched ? error : undefined);
  if (!touched || !error) return null;
  return (
    <Text variant="caption" color="error" role="alert">
      {error}
    </Text>
  );
}
