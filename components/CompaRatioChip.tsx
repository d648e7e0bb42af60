import type { ReactElement } from 'react';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import { HIGH_COMPA_RATIO, LOW_COMPA_RATIO } from '@/domain/rules/lenses';
import { formatRatio } from '@/utils/formatNumbers';

function getRatioTone(compaRatio: number): Tone {
  if (compaRatio < LOW_COMPA_RATIO) return 'warning';
  return compaRatio > HIGH_COMPA_RATIO ? 'info' : 'neutral';
}

export function CompaRatioChip({ compaRatio }: { compaRatio: number }): ReactElement {
  return <StatusChip label={formatRatio(compaRatio)} tone={getRatioTone(compaRatio)} />;
}
