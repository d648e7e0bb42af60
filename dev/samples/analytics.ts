import { analyticsRoutes } from '@/domain/api/analytics';
import { attentionRoutes } from '@/domain/api/attention';
import { lensRoutes } from '@/domain/api/lenses';
import { swirlRoutes } from '@/domain/api/swirl';
import { defineEmptySamples, defineIdSamples, defineSample, type Sample } from './sample';

export const analyticsSamples: Sample[] = [
  ...defineEmptySamples('manager', [...Object.values(analyticsRoutes), attentionRoutes.getAttentionCounts]),
  ...defineIdSamples('manager', ({ manager }) => manager, [swirlRoutes.listReports]),
  ...[
    swirlRoutes.getSwirlView,
    lensRoutes.getWorkforceBranches,
    lensRoutes.getCompensationBranches,
    lensRoutes.getTalentBranches,
  ].map((route) => defineSample(route, 'manager', ({ manager }) => ({ query: { centerId: manager.id } }))),
  defineSample(lensRoutes.getLens, 'manager', ({ manager }) => ({
    params: { lens: 'pay' as const },
    query: { centerId: manager.id },
  })),
  defineSample(lensRoutes.listLensWorkers, 'manager', ({ manager }) => ({
    params: { lens: 'pay' as const },
    query: { centerId: manager.id, band: 'highRatio' as const },
  })),
  defineSample(attentionRoutes.listAttentionEntries, 'manager', () => ({
    params: { rule: 'outsideRange' as const },
    query: {},
  })),
];
