import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/constants/tokens';
import type { AttentionRule } from '@/domain/rules/attention';

const RULE_ICONS: Record<AttentionRule, { icon: IconName; tone: Tone }> = {
  underpaidTopPerformer: { icon: 'trending-up-outline', tone: 'warning' },
  outsideRange: { icon: 'swap-vertical-outline', tone: 'warning' },
  noRaise: { icon: 'cash-outline', tone: 'warning' },
  noTimeOff: { icon: 'sunny-outline', tone: 'info' },
  noFeedback: { icon: 'chatbubble-ellipses-outline', tone: 'info' },
};

export function RuleIcon({ rule }: { rule: AttentionRule }): ReactElement {
  return <IconTile {...RULE_ICONS[rule]} />;
}
