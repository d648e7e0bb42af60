import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormFooter } from '@/components/form/FormFooter';
import { InlineMessage } from '@/components/InlineMessage';
import { SubmitButton, WriteButton } from '@/components/WriteButton';
import { formatDateRange } from '@/domain/rules/dates';
import type { RequestPreview } from '@/domain/rules/requestPreview';
import { formatHours } from '@/domain/rules/timeOff';
import { useToday } from '@/hooks/useToday';
import type { RequestFormState } from './useRequestForm';

const MAX_NAMED_PARTS = 2;

function isYearEndSplit(preview: RequestPreview | undefined): boolean {
  return preview?.split !== undefined && preview.violation?.code === 'crosses_year_end';
}

function describeSplit(preview: RequestPreview, today: string): string | undefined {
  const { holidays, split, violation } = preview;
  const holidayClause =
    holidays.length > 1
      ? `These dates include ${holidays.length} public holidays`
      : `${holidays[0]?.name} is a public holiday`;
  if (!split)
    return holidays.length > 0 && !violation ? `${holidayClause}, so you may not need time off.` : undefined;

  const parts =
    split.parts.length > MAX_NAMED_PARTS
      ? `${split.parts.length} requests`
      : split.parts.map(({ startDate, endDate }) => formatDateRange(startDate, endDate, today)).join(' and ');
  const result = `${parts}, ${formatHours(split.totalHours)} in all.`;
  if (!isYearEndSplit(preview)) return `${holidayClause}. Working days only: ${result}`;
  return `Split at year end${holidays.length > 0 ? ', without public holidays' : ''}: ${result}`;
}

interface RequestFooterProps {
  state: RequestFormState;
  onCancel: () => void;
}

/** Names what blocks the request, and offers to submit it whole or split. */
export function RequestFooter({ state, onCancel }: RequestFooterProps): ReactElement {
  const today = useToday();
  const { preview, submission, isAwaitingRetry, submitParts } = state;
  if (isAwaitingRetry) {
    return (
      <FormFooter error={submission.errorMessage} onCancel={onCancel}>
        <SubmitButton label="Submit" submission={submission} />
      </FormFooter>
    );
  }

  const split = preview?.split;
  const mustSplit = isYearEndSplit(preview);
  const violation = mustSplit ? split?.violation : preview?.violation;
  return (
    <View className="gap-3">
      <InlineMessage tone="info" message={preview && describeSplit(preview, today)} />
      <FormFooter error={violation?.message ?? state.errorMessage} onCancel={onCancel}>
        {!mustSplit && (
          <WriteButton
            variant={split ? 'outlinePrimary' : 'primary'}
            label={split ? `Submit all ${formatHours(preview.totalHours)}` : 'Submit'}
            disabled={violation !== undefined}
            loading={submission.isSubmitting}
            onPress={() => submitParts()}
          />
        )}
        {split && (
          <WriteButton
            label={split.parts.length > 1 ? 'Split and submit' : 'Submit working days'}
            disabled={split.violation !== undefined}
            loading={submission.isSubmitting}
            onPress={() => submitParts(split.parts)}
          />
        )}
      </FormFooter>
    </View>
  );
}
