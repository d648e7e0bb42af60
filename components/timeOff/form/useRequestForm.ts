import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { timeOffRoutes, type Balance } from '@/domain/api/timeOff';
import { getYear } from '@/domain/rules/dates';
import { previewRequest, type RequestPreview, type TypedDraft } from '@/domain/rules/requestPreview';
import { DEFAULT_HOURS_PER_DAY, type DateRange } from '@/domain/rules/timeOff';
import { useSubmitRequests } from '@/hooks/timeOff/mutations';
import { useRequesterRecords } from '@/hooks/timeOff/useRequesterRecords';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission, type FormSubmission } from '@/hooks/useFormSubmission';
import { ApiError } from '@/lib/apiError';
import { showToast } from '@/utils/toast';
import { describeRequestProgress } from '../RequestList';

const formSchema = timeOffRoutes.submitRequest.body.omit({ id: true });
const rangeSchema = formSchema.pick({ startDate: true, endDate: true });

export interface RequestFormState {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  /** Undefined while a date is invalid. */
  range: DateRange | undefined;
  /** The balances of the years of `range`. */
  balances: Balance[];
  /** Undefined while a field is invalid or the records of its years are loading. */
  preview: RequestPreview | undefined;
  submission: FormSubmission;
  /** Why the last submission failed, until its type, dates or hours change. */
  errorMessage: string | undefined;
  /** The last submission may have been saved, and its dates and hours are unchanged. */
  isAwaitingRetry: boolean;
  isSubmitted: boolean;
  setRange: (range: DateRange) => void;
  /** Without `parts`, submits the form's range as one request. */
  submitParts: (parts?: DateRange[]) => void;
}

export function useRequestForm(suggestion: TypedDraft): RequestFormState {
  const form = useSchemaForm(formSchema, { ...suggestion, comment: '' });
  const values = useWatch({ control: form.control, name: ['typeId', 'startDate', 'endDate', 'hoursPerDay'] });
  const [typeId, startDate, endDate, typedHours] = values;
  const range = rangeSchema.safeParse({ startDate, endDate }).data;
  const hoursPerDay = formSchema.shape.hoursPerDay.safeParse(typedHours ?? DEFAULT_HOURS_PER_DAY).data;
  const loadedRange = range ?? suggestion;
  const { records, pendingQuery } = useRequesterRecords(
    getYear(loadedRange.startDate),
    getYear(loadedRange.endDate),
  );
  const livePreview =
    range && hoursPerDay && !pendingQuery
      ? previewRequest({ ...range, typeId, hoursPerDay }, records)
      : undefined;

  const submitRequests = useSubmitRequests();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { clientId, renewClientId } = useClientId();
  const sentParts = useRef<DateRange[]>(undefined);
  const [attempt, setAttempt] = useState<{ values: typeof values; preview: typeof livePreview }>();
  const submission = useFormSubmission(form, async ({ startDate, endDate, ...fields }) => {
    const parts = sentParts.current ?? [{ startDate, endDate }];
    const requests = await submitRequests({ ...fields, id: clientId, parts }).catch((error: unknown) => {
      // The refusal says that an earlier attempt was saved. A further submission is a new request.
      if (error instanceof ApiError && error.code === 'id_reused') renewClientId();
      throw error;
    });
    setIsSubmitted(true);
    showToast(requests.length > 1 ? `${requests.length} requests submitted` : 'Request submitted', {
      detail: requests[0] && describeRequestProgress(requests[0]),
    });
  });

  // Cached records may have suggested a day that is taken by now.
  const canFollowSuggestion = !form.formState.isDirty && !attempt;
  useEffect(() => {
    if (canFollowSuggestion && !isMatch(form.getValues(), suggestion))
      form.reset({ ...suggestion, comment: '' });
  }, [canFollowSuggestion, form, suggestion]);

  const isUnchangedSinceAttempt = isEqual(attempt?.values, values);
  const isAwaitingRetry = submission.canRetry && isUnchangedSinceAttempt;
  // Once a submission is saved, the refetched records hold it, and it would seem to overlap itself.
  const isPreviewFrozen = submission.isSubmitting || isSubmitted || isAwaitingRetry;

  function setRange(nextRange: DateRange): void {
    form.setValue('startDate', nextRange.startDate, { shouldDirty: true });
    form.setValue('endDate', nextRange.endDate, { shouldDirty: true });
    if (attempt) void form.trigger();
  }

  function submitParts(parts?: DateRange[]): void {
    if (submission.isSubmitting) return;
    sentParts.current = parts;
    setAttempt({ values, preview: livePreview });
    void submission.submit();
  }

  return {
    form,
    range,
    balances: records.balances,
    preview: isPreviewFrozen ? attempt?.preview : livePreview,
    submission,
    errorMessage: isUnchangedSinceAttempt
      ? (submission.errorMessage ?? submission.error?.message)
      : undefined,
    isAwaitingRetry,
    isSubmitted,
    setRange,
    submitParts,
  };
}
