import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { StatusChip } from '@/components/StatusChip';
import type { Feedback } from '@/domain/api/feedback';
import { getFeedbackEditDeadline, isVisibleToWorker } from '@/domain/rules/feedback';
import { VISIBILITY_LABELS } from '@/utils/feedbackVisibility';
import { formatTimestamp } from '@/utils/formatTimes';
import { describeRevision } from './describeRevision';
import { PersonHeading } from './PersonHeading';
import { RecordFooter } from './RecordFooter';
import type { RecordSelection } from './useRecordSelection';

interface FeedbackCardProps {
  feedback: Feedback;
  /** The person whom the card names. */
  heading: 'author' | 'worker';
  onSelect: (selection: RecordSelection<Feedback>) => void;
}

export function FeedbackCard({ feedback, heading, onSelect }: FeedbackCardProps): ReactElement {
  const isShared = isVisibleToWorker(feedback.visibility);
  const editDeadline = getFeedbackEditDeadline(feedback.createdAt).toISOString();
  return (
    <View className="gap-2 rounded-control border border-border bg-card p-4 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <PersonHeading person={feedback[heading]} caption={describeRevision(feedback)} />
        <StatusChip
          label={VISIBILITY_LABELS[feedback.visibility]}
          tone={isShared ? 'info' : 'warning'}
          icon={isShared ? 'eye-outline' : 'eye-off-outline'}
        />
      </View>
      <AppText selectable>{feedback.body}</AppText>
      {feedback.canEdit && (
        <RecordFooter
          recordName="feedback"
          caption={`You can change it until ${formatTimestamp(editDeadline)}`}
          onAction={(action) => onSelect({ action, record: feedback })}
        />
      )}
    </View>
  );
}
