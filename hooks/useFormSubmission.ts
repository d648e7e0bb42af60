import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError, getErrorMessage, isTransientError } from '@/lib/apiError';
import { useIsOnline } from './useIsOnline';

export interface FormSubmission {
  /** Validates and sends. It does nothing offline or while a submission is in flight. */
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, for a form that reacts to its `code`. */
  error: ApiError | null;
  /** The message to show inline, unless the failure is shown beside its fields. */
  errorMessage: string | undefined;
  /** The last failure was a timeout, a lost connection or a 5xx. */
  canRetry: boolean;
}

interface Failure {
  error: unknown;
  message?: string;
}

/** Runs `sendValues` with the form's parsed values, and maps a refusal to field errors or an inline message. */
export function useFormSubmission<Values extends FieldValues, ParsedValues>(
  form: UseFormReturn<Values, unknown, ParsedValues>,
  sendValues: (values: ParsedValues) => Promise<unknown>,
): FormSubmission {
  const isOnline = useIsOnline();
  const isInFlight = useRef(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function showFailure(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}) as [
      FieldPath<Values>,
      string,
    ][];
    const formFieldErrors = fieldErrors.filter(([name]) => name && form.getValues(name) !== undefined);
    for (const [name, message] of formFieldErrors) {
      form.setError(name, { type: 'server', message }, { shouldFocus: true });
    }
    const isShownByFields = fieldErrors.length > 0 && formFieldErrors.length === fieldErrors.length;
    setFailure({ error, message: isShownByFields ? undefined : getErrorMessage(error) });
  }

  async function submit(): Promise<void> {
    if (!isOnline || isInFlight.current) return;
    isInFlight.current = true;
    setFailure(null);
    try {
      await form.handleSubmit((values) => {
        // Above a small phone's keyboard there is room for the focused input or a refusal, but not for both.
        if (Keyboard.isVisible()) Keyboard.dismiss();
        return sendValues(values);
      })();
    } catch (error) {
      showFailure(error);
    } finally {
      isInFlight.current = false;
    }
  }

  return {
    submit,
    isSubmitting: form.formState.isSubmitting,
    error: failure?.error instanceof ApiError ? failure.error : null,
    errorMessage: failure?.message,
    canRetry: isTransientError(failure?.error),
  };
}
