import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

// nginx's convention for a client that disconnected before the response was complete.
const CLIENT_CLOSED_STATUS = 499;

export interface RequestRecord {
  requestId: string;
  method: string;
  /** The route template, such as `/workers/:id`. A raw path or query string can hold names and codes. */
  route: string;
  status: number;
  durationMs: number;
  tenantId?: string;
  errorCode?: string;
}

export type RequestObserver = (record: RequestRecord) => void;

export function createRequestLog(log: Logger, observeRequest?: RequestObserver): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const record: RequestRecord = {
        requestId,
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.writableFinished ? response.statusCode : CLIENT_CLOSED_STATUS,
        durationMs: Math.round((performance.now() - startTime) * 10) / 10,
        tenantId: response.locals.tenantId,
        errorCode: response.locals.errorCode,
      };
      log.info(record, 'request');
      observeRequest?.(record);
    });
    next();
  };
}
