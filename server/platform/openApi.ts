import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import camelCase from 'lodash/camelCase';
import { z } from 'zod';
import { getSuccessStatus, type ErrorBody, type Route } from '@/domain/api/route';
import { version } from '../package.json';

const SECURITY_SCHEME = 'accessToken';

const errorSchema: z.ZodType<ErrorBody> = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Error' });

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, access, params, query, body, response } = route;
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    operationId: camelCase(`${method} ${path.replaceAll(':', 'by ')}`),
    summary,
    description: access === 'public' ? undefined : `Lowest role: ${access}.`,
    security: access === 'public' ? [] : [{ [SECURITY_SCHEME]: [] }],
    request: { params, query, body: body && { required: true, content: describeJson(body) } },
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: response && describeJson(response) },
      default: { description: 'An error with a message fit to show', content: describeJson(errorSchema) },
    },
  };
}

export function buildOpenApiDocument(routes: Route[], publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Orrery API', version },
    servers: [{ url: `${publicUrl}/api` }],
  });
}
