import {
  type FormErrors,
  type GetInputPropsReturnType,
  useForm,
  type UseFormReturnType,
} from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { type SyntheticEvent, useState } from 'react';
import type { z } from 'zod';
import { getErrorResponse } from '../api/getErrorResponse';
import { useTranslator } from '../locales/useTranslator';
import { describeInvalidField, describeIssue } from './describeIssue';

interface ApiFormOptions<Values, Request, Result> {
  initialValues: Values;
  /** The schema with which the server validates the request. */
  schema: z.ZodType<Request>;
  /** Converts the typed values to the input of `schema`, where the two differ. */
  parseValues?: (values: Values) => unknown;
  /** `config` carries an Idempotency-Key that stays the same while the form is mounted. */
  sendRequest: (request: Request, config: AxiosRequestConfig) => Promise<AxiosResponse<Result>>;
  onSuccess: (result: Result, request: Request) => void;
}

export interface FormSubmission {
  handleSubmit: (event: SyntheticEvent) => void;
  isPending: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | null;
}

export interface ApiForm<Values> extends FormSubmission {
  fields: UseFormReturnType<Values>;
}

/** The props of a group of fields that several forms share. */
export interface FieldGroupProps<Field extends string> {
  fields: { getInputProps: (field: Field) => GetInputPropsReturnType; errors: FormErrors };
}

// crypto.randomUUID is unavailable over plain HTTP, which a phone uses to reach a dev server.
function generateIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

export function useApiForm<Values extends object, Request, Result>({
  initialValues,
  schema,
  parseValues = (values) => values,
  sendRequest,
  onSuccess,
}: ApiFormOptions<Values, Request, Result>): ApiForm<Values> {
  const translator = useTranslator();
  const fields = useForm<Values>({ initialValues });
  const [idempotencyKey] = useState(generateIdempotencyKey);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showFieldErrors(errors: [field: string, message: string][]): void {
    fields.setErrors(Object.fromEntries(errors));
    fields.getInputNode(errors[0]?.[0] ?? '')?.focus();
  }

  function showRequestError(error: Error): void {
    const response = getErrorResponse(error);
    const field = String(response?.details?.field);
    if (!(field in initialValues)) {
      setErrorMessage(translator.translateError(error));
    } else if (response?.code === 'invalid_input') {
      showFieldErrors([[field, describeInvalidField(translator, field)]]);
    } else {
      showFieldErrors([[field, translator.translateError(error)]]);
    }
  }

  const mutation = useMutation({
    mutationFn: ({ request }: { request: Request; values: Values }) =>
      sendRequest(request, { headers: { 'Idempotency-Key': idempotencyKey } }),
    onSuccess(response, { request, values }) {
      fields.resetDirty(values);
      onSuccess(response.data, request);
    },
    onError: showRequestError,
  });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    setErrorMessage(null);
    const values = fields.getValues();
    const result = schema.safeParse(parseValues(values), { reportInput: true });
    const issues = result.error?.issues ?? [];
    showFieldErrors(
      issues.map((issue) => [String(issue.path[0]), describeIssue(translator, issue)]),
    );
    if (result.success) {
      mutation.mutate({ request: result.data, values });
    }
  }

  return { fields, handleSubmit, isPending: mutation.isPending, errorMessage };
}
