import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { feedbackFields, MAX_FEEDBACK_LENGTH, type Feedback } from '@/domain/api/feedback';
import { FEEDBACK_EDIT_HOURS, FEEDBACK_VISIBILITIES, isVisibleToWorker } from '@/domain/rules/feedback';
import { formatFullName } from '@/domain/rules/names';
import { useCreateFeedback, useUpdateFeedback } from '@/hooks/profile/feedback';
import { describeFeedbackReaders, VISIBILITY_LABELS } from '@/utils/feedbackVisibility';
import { EditorDialog, type WorkerEditorProps } from './EditorDialog';

const VISIBILITY_OPTIONS = FEEDBACK_VISIBILITIES.map((value) => ({ value, label: VISIBILITY_LABELS[value] }));

export function FeedbackEditor(editorProps: WorkerEditorProps<Feedback>): ReactElement {
  const { worker, record } = editorProps;
  const createFeedback = useCreateFeedback();
  const updateFeedback = useUpdateFeedback();
  const form = useSchemaForm(feedbackFields, {
    body: record?.body ?? '',
    visibility: record?.visibility ?? 'workerAndManager',
  });
  const {
    field: { value: visibility, onChange: setVisibility },
  } = useController({ control: form.control, name: 'visibility' });
  return (
    <EditorDialog
      {...editorProps}
      title={record ? 'Edit Feedback' : 'Give Feedback'}
      subtitle={`For ${formatFullName(worker)}`}
      successMessage="Feedback saved"
      form={form}
      createRecord={createFeedback.mutateAsync}
      updateRecord={updateFeedback.mutateAsync}
    >
      <FormTextField
        control={form.control}
        name="body"
        label="Feedback"
        placeholder={`What did ${worker.firstName} do, and what came of it?`}
        hint={`You can edit or delete it for ${FEEDBACK_EDIT_HOURS} hours after giving it.`}
        multiline
        autoFocus
        maxLength={MAX_FEEDBACK_LENGTH}
      />
      <View className="gap-2">
        <AppText variant="label">Who can read it</AppText>
        <SegmentedControl
          role="radiogroup"
          label="Who can read it"
          options={VISIBILITY_OPTIONS}
          value={visibility}
          onChange={setVisibility}
        />
        <InlineMessage
          tone="info"
          icon={isVisibleToWorker(visibility) ? 'eye-outline' : 'eye-off-outline'}
          message={describeFeedbackReaders(visibility, worker.firstName)}
        />
      </View>
    </EditorDialog>
  );
}
