import merge from 'lodash/merge';
import pick from 'lodash/pick';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { listFieldChanges, type FieldChange } from '@/components/admin/fieldChanges';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission, type FormSubmission } from '@/hooks/useFormSubmission';
import type { VersionedRecord } from '@/types/admin';
import { showToast } from '@/utils/toast';

/** A field that is still empty holds null. */
type Draft<Input> = { [Name in keyof Input]: Input[Name] | null };

interface RecordEditorOptions<Item, Input extends FieldValues, Output> {
  /** Undefined while the form creates a record. */
  record: Item | undefined;
  schema: z.ZodType<Output, Input>;
  /** Every field of the form. A record supplies its own value for each field that it has. */
  defaultValues: NoInfer<Draft<Input>>;
  /** The fields that "Save and add another" carries over to the next record. */
  keptFields?: NoInfer<FieldPath<Input>>[];
  /** Takes the focus for each new record. */
  firstField?: NoInfer<FieldPath<Input>>;
  /** `body` has the `id` for a create and the `version` for an update. */
  saveRecord: (body: NoInfer<Output> & { id: string; version?: number }) => Promise<Item>;
}

export interface RecordEditor {
  isNew: boolean;
  submission: FormSubmission;
  saveAndAddAnother: () => Promise<void>;
  /** What was changed elsewhere while this form had unsaved changes. */
  concurrentChanges: FieldChange[];
}

export function useRecordEditor<Item extends VersionedRecord, Input extends FieldValues, Output>({
  record,
  schema,
  defaultValues,
  keptFields = [],
  firstField,
  saveRecord,
}: RecordEditorOptions<Item, Input, Output>): RecordEditor & { form: UseFormReturn<Input, unknown, Output> } {
  const { section, selectRecord, setHasUnsavedChanges } = useAdminLocation();
  const { clientId, renewClientId } = useClientId();

  function buildValues(source: Item | undefined): DefaultValues<Input> {
    return { ...defaultValues, ...pick(source, Object.keys(defaultValues)) } as DefaultValues<Input>;
  }

  const form = useSchemaForm(schema, buildValues(record));
  // `keepDirtyValues` works only for a form that subscribes to `dirtyFields`.
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;

  const [baseRecord, setBaseRecord] = useState(record);
  const [concurrentChanges, setConcurrentChanges] = useState<FieldChange[]>([]);
  if (record && baseRecord && record.version > baseRecord.version) {
    setBaseRecord(record);
    setConcurrentChanges(isDirty ? [...concurrentChanges, ...listFieldChanges(baseRecord, record)] : []);
  }

  const rebaseForm = useEffectEvent((source: Item) =>
    form.reset(buildValues(source), { keepDirtyValues: true }),
  );
  useEffect(() => {
    if (baseRecord) rebaseForm(baseRecord);
  }, [baseRecord]);

  useEffect(() => {
    setHasUnsavedChanges(isDirty);
    return () => setHasUnsavedChanges(false);
  }, [isDirty, setHasUnsavedChanges]);

  const isNew = !record;
  const { setFocus } = form;
  useEffect(() => {
    if (isNew && firstField) setFocus(firstField);
  }, [isNew, firstField, setFocus, clientId]);

  const savedRecordRef = useRef<Item>(null);
  const submission = useFormSubmission(form, async (values) => {
    savedRecordRef.current = await saveRecord({
      ...values,
      id: baseRecord?.id ?? clientId,
      version: baseRecord?.version,
    });
  });

  // The form resets after the submission has ended, which would otherwise mark it as submitted again.
  async function submitForm(onSaved: (savedRecord: Item) => void): Promise<void> {
    await submission.submit();
    const savedRecord = savedRecordRef.current;
    if (!savedRecord) return;
    savedRecordRef.current = null;
    showToast(`${upperFirst(ADMIN_SECTIONS[section].noun)} ${isNew ? 'added' : 'saved'}`);
    setHasUnsavedChanges(false);
    onSaved(savedRecord);
  }

  function showSavedRecord(savedRecord: Item): void {
    if (isNew) return selectRecord(savedRecord.id);
    form.reset(buildValues(savedRecord));
    setBaseRecord(savedRecord);
    setConcurrentChanges([]);
  }

  function startNextRecord(): void {
    form.reset(merge({}, buildValues(undefined), pick(form.getValues(), keptFields)));
    renewClientId();
  }

  return {
    form,
    isNew,
    concurrentChanges,
    submission: { ...submission, submit: () => submitForm(showSavedRecord) },
    saveAndAddAnother: () => submitForm(startNextRecord),
  };
}
