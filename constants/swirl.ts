import type { LensBand } from '@/domain/rules/lenses';
import type { ColorName } from './tokens';

/** The `center` param that puts the tenant in the center. Without the param, the viewer is in the center. */
export const TENANT_CENTER = 'top';

export const SWIRL_TRANSITION_MS = 560;

export const BAND_COLORS: Record<LensBand, ColorName> = {
  lowRatio: 'accent',
  middleRatio: 'controlOff',
  highRatio: 'info',
  noRecord: 'border',
  lowPerformance: 'accent',
  middlePerformance: 'controlOff',
  highPerformance: 'info',
  unrated: 'border',
  away: 'info',
  pending: 'accent',
  present: 'border',
};
