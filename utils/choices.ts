import type { Choice, ChoiceValue } from '@/types/choice';
import { formatNumber } from '@/utils/formatNumbers';

export function formatChoiceLabel({ label, count }: Choice<ChoiceValue>): string {
  return count ? `${label} ${formatNumber(count)}` : label;
}
