import { grantRoutes } from '@/domain/api/grants';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { loadGrant } from './queries';
import { createGrant, deleteGrant, updateGrant } from './writes';

export const grantEndpoints: Endpoint[] = [
  defineEndpoint(grantRoutes.createGrant, (context, { body }) => createGrant(context, body)),
  defineEndpoint(grantRoutes.getGrant, (context, { params }) => loadGrant(context, params.id)),
  defineEndpoint(grantRoutes.updateGrant, (context, { params, body }) =>
    updateGrant(context, params.id, body),
  ),
  defineEndpoint(grantRoutes.deleteGrant, (context, { params }) => deleteGrant(context, params.id)),
];
