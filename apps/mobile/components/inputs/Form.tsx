import type { ErrorCode } from '@cocuyo/core';
import { Formik, type FormikHelpers, type FormikValues, useFormikContext } from 'formik';
import { createContext, type ReactNode, use, useState } from 'react';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema } from 'yup';
import { useTranslation } from '../../hooks';
import { isApiError } from '../../services/api/requestError';
import { Button, type ButtonProps } from '../buttons/Button';
import { Notice } from '../feedback/Notice';

/** What an `onSubmit` that shows its own errors resolves to. Any other result means `saved`. */
export type SubmitOutcome = 'saved' | 'unsaved';

const SavedValuesContext = createContext<FormikValues | null>(null);

interface FormProps<Values> {
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  /** If it rejects, `SubmitButton` shows the reason and the values are kept. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => Promise<unknown>;
  /** The field beside which to show each of these API errors, by its code. */
  errorFields?: Partial<Record<ErrorCode, keyof Values & string>>;
  children: ReactNode;
}

export function Form<Values extends FormikValues>({
  onSubmit,
  errorFields = {},
  children,
  ...formikProps
}: FormProps<Values>): ReactNode {
  const { translateError } = useTranslation();
  const [savedValues, setSavedValues] = useState<Values | null>(null);

  async function handleSubmit(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    helpers.setStatus(undefined);
    try {
      const outcome = await onSubmit(values, helpers);
      if (outcome !== 'unsaved') setSavedValues(values);
    } catch (error) {
      const field = isApiError(error) && errorFields[error.code as ErrorCode];
      if (field) helpers.setFieldError(field, translateError(error));
      else helpers.setStatus(translateError(error));
    }
  }

  return (
    <Formik {...formikProps} onSubmit={handleSubmit}>
      <SavedValuesContext value={savedValues}>{children}</SavedValuesContext>
    </Formik>
  );
}

/** Whether the enclosing `Form` has changes that are neither saved nor being submitted. */
export function useHasUnsavedChanges(): boolean {
  const { dirty, isSubmitting, values } = useFormikContext();
  const savedValues = use(SavedValuesContext);
  return dirty && !isSubmitting && values !== savedValues;
}

/** Submits the enclosing `Form`, and shows why the last submission failed. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactNode {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status, values } =
    useFormikContext<FormikValues>();
  // Among several fields, the invalid one may be scrolled out of view.
  const hasSeveralFields = Object.keys(values).length > 1;
  const message: string | undefined =
    submitCount > 0 && !isValid && hasSeveralFields ? t('common.errors.invalidFields') : status;

  function handlePress(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <>
      {message ? <Notice tone="error" message={message} /> : null}
      <Button {...props} isLoading={isSubmitting} onPress={handlePress} />
    </>
  );
}
