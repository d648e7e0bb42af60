import type { AttentionRule } from '@/domain/rules/attention';
import { createSessionScopedStore } from './sessionScopedStore';

// Not in the address, where a reload or the browser's history would show salaries without a tap.
export const useAttentionRuleStore = createSessionScopedStore<{ openRule?: AttentionRule }>(() => ({}));

export function setOpenAttentionRule(openRule: AttentionRule | undefined): void {
  useAttentionRuleStore.setState({ openRule });
}
