import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { Person } from '@/components/Avatar';
import { FormDialog } from '@/components/dialog/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { InlineMessage } from '@/components/InlineMessage';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { feedbackFields, MAX_FEEDBACK_LENGTH, type Feedback } from '@/domain/api/feedback';
import { FEEDBACK_EDIT_HOURS, FEEDBACK_VISIBILITIES, isVisibleToWorker } from '@/domain/rules/feedback';
import { formatFullName } from '@/domain/rules/names';
import { useCreateFeedback, useUpdateFeedback } from '@/hooks/profile/feedback';
import { useClientId } from '@/hooks/useClientId';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { describeFeedbackReaders, VISIBILITY_LABELS } from '@/utils/feedbackVisibility';
import { showToast } from '@/utils/toast';
import { ConcurrentEditWarning } from './ConcurrentEditWarning';

const VISIBILITY_OPTIONS = FEEDBACK_VISIBILITIES.map((value) => ({ value, label: VISIBILITY_LABELS[value] }));

interface FeedbackEditorProps {
  visible: boolean;
  worker: Person;
  /** The feedback to edit. Without it, the editor creates one. */
  feedback?: Feedback;
  /** Also called after saving. */
  onClose: () => void;
  onSaved?: () => void;
}

export function FeedbackEditor({
  visible,
  worker,
  feedback,
  onClose,
  onSaved,
}: FeedbackEditorProps): ReactElement {
  const { clientId } = useClientId();
  const createFeedback = useCreateFeedback();
  const updateFeedback = useUpdateFeedback();
  const form = useSchemaForm(feedbackFields, {
    body: feedback?.body ?? '',
    visibility: feedback?.visibility ?? 'workerAndManager',
  });
  const {
    field: { value: visibility, onChange: setVisibility },
  } = useController({ control: form.control, name: 'visibility' });
  const submission = useFormSubmission(form, async (values) => {
    if (feedback) {
      const { id, version } = feedback;
      await updateFeedback.mutateAsync({ params: { id }, body: { ...values, version } });
    } else {
      await createFeedback.mutateAsync({ params: { id: worker.id }, body: { ...values, id: clientId } });
    }
    onClose();
    onSaved?.();
    showToast('Feedback saved');
  });

  return (
    <FormDialog
      visible={visible}
      title={feedback ? 'Edit Feedback' : 'Give Feedback'}
      subtitle={`For ${formatFullName(worker)}`}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
      submitButton={{ label: 'Save' }}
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
      {visible && feedback && <ConcurrentEditWarning record={feedback} />}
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
    </FormDialog>
  );
}
