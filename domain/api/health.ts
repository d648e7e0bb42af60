import { z } from 'zod';
import { defineRoute } from './route';

export const healthRoutes = {
  checkHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
