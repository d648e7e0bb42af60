import { attentionRoutes } from '@/domain/api/attention';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { listAttentionEntries, loadAttentionCounts } from './entries';

export const attentionEndpoints: Endpoint[] = [
  defineEndpoint(attentionRoutes.getAttentionCounts, loadAttentionCounts),
  defineEndpoint(attentionRoutes.listAttentionEntries, (context, { params, query }) =>
    listAttentionEntries(context, params.rule, query),
  ),
];
