import { formatLongDate } from './dates';

export const ATTENTION_RULES = [
  'underpaidTopPerformer',
  'outsideRange',
  'noRaise',
  'noTimeOff',
  'noFeedback',
] as const;
export type AttentionRule = (typeof ATTENTION_RULES)[number];

export const MONTHS_WITHOUT_RAISE = 24;
export const MONTHS_WITHOUT_TIME_OFF = 6;
export const MONTHS_WITHOUT_FEEDBACK = 6;

interface AttentionText {
  title: string;
  /** What the rule counts, in the singular. The plural adds an "s". */
  noun: string;
  /** Follows the count, as in "3 top performers / Paid under 0.90 of their range midpoint". */
  caption: string;
  explanation: string;
}

export const ATTENTION_TEXTS: Record<AttentionRule, AttentionText> = {
  underpaidTopPerformer: {
    title: 'Top performance, low pay',
    noun: 'top performer',
    caption: 'Paid under 0.90 of their range midpoint',
    explanation: 'Their latest rating has the highest performance, and their compa-ratio is under 0.90.',
  },
  outsideRange: {
    title: 'Pay outside its range',
    noun: 'worker',
    caption: 'Paid outside their salary range',
    explanation: 'Their base salary today is below the minimum or above the maximum of its range.',
  },
  noRaise: {
    title: 'No raise',
    noun: 'worker',
    caption: `No raise in the last ${MONTHS_WITHOUT_RAISE} months`,
    explanation: `They have been employed, with pay on record, for at least ${MONTHS_WITHOUT_RAISE} months, and their base salary has not risen in that time.`,
  },
  noTimeOff: {
    title: 'No time off',
    noun: 'worker',
    caption: `No time off in the last ${MONTHS_WITHOUT_TIME_OFF} months`,
    explanation: `They have been employed for at least ${MONTHS_WITHOUT_TIME_OFF} months, and have taken no approved time off in that time.`,
  },
  noFeedback: {
    title: 'No feedback',
    noun: 'worker',
    caption: `No feedback in the last ${MONTHS_WITHOUT_FEEDBACK} months`,
    explanation: `They have been employed for at least ${MONTHS_WITHOUT_FEEDBACK} months, and have had no feedback that you can read in that time.`,
  },
};

/** The rule's entries show pay, and the cost of reaching the midpoint. */
export function isPayRule(rule: AttentionRule): boolean {
  return rule !== 'noTimeOff' && rule !== 'noFeedback';
}

export interface AttentionFacts {
  compaRatio?: number | null;
  costToMidpoint?: number;
  /** The last raise (or first pay record), day off or feedback, by rule. */
  lastEventDate: string | null;
}

export function describeAttentionReason(
  rule: AttentionRule,
  { compaRatio, costToMidpoint, lastEventDate }: AttentionFacts,
): string {
  const sinceText = lastEventDate ? `since ${formatLongDate(lastEventDate)}` : 'on record';
  switch (rule) {
    case 'underpaidTopPerformer':
      return `Top performance at a compa-ratio of ${compaRatio?.toFixed(2)}`;
    case 'outsideRange':
      return costToMidpoint ? 'Paid below the minimum of the range' : 'Paid above the maximum of the range';
    case 'noRaise':
      return `No raise ${sinceText}`;
    case 'noTimeOff':
      return `No time off ${sinceText}`;
    case 'noFeedback':
      return `No feedback ${sinceText}`;
  }
}
