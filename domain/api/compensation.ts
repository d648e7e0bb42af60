import { z } from 'zod';
import {
  clientIdField,
  currencyField,
  dateField,
  idField,
  idParams,
  lineField,
  moneyField,
  versionField,
} from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

const compensationShape = {
  effectiveDate: dateField,
  baseSalary: moneyField,
  currency: currencyField,
  rangeMin: moneyField,
  rangeMid: moneyField,
  rangeMax: moneyField,
};

/** Amounts are annual. `baseSalary` may lie outside the range. */
export const compensationFields = z
  .object(compensationShape)
  .refine(({ rangeMin, rangeMid }) => rangeMin <= rangeMid, {
    path: ['rangeMid'],
    message: 'The midpoint cannot be below the minimum',
  })
  .refine(({ rangeMid, rangeMax }) => rangeMid <= rangeMax, {
    path: ['rangeMax'],
    message: 'The maximum cannot be below the midpoint',
  });
export type CompensationFields = z.output<typeof compensationFields>;

/** `current` is an active worker's latest record that is effective on or before today. */
export const COMPENSATION_STATUSES = ['scheduled', 'current', 'past'] as const;
export type CompensationStatus = (typeof COMPENSATION_STATUSES)[number];

const compensationRecordSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  worker: workerSummarySchema,
  effectiveDate: z.string(),
  baseSalary: z.number(),
  currency: z.string(),
  rangeMin: z.number(),
  rangeMid: z.number(),
  rangeMax: z.number(),
  compaRatio: z.number(),
  status: z.enum(COMPENSATION_STATUSES),
  version: z.number(),
});
export type CompensationRecord = z.output<typeof compensationRecordSchema>;

const compensationListQuery = pageQuery.extend({
  /** Matches the worker's name. */
  q: lineField.optional(),
  workerId: idField.optional(),
  status: z.enum(COMPENSATION_STATUSES, 'Choose scheduled, current or past').optional(),
});
export type CompensationListQuery = z.output<typeof compensationListQuery>;

export const compensationRoutes = {
  listCompensationRecords: defineRoute({
    method: 'GET',
    path: '/compensation',
    summary: "List the tenant's pay records by worker name, then newest first",
    access: 'admin',
    query: compensationListQuery,
    response: createPageSchema(compensationRecordSchema),
  }),
  getCompensationRecord: defineRoute({
    method: 'GET',
    path: '/compensation/:id',
    summary: 'Read a pay record',
    access: 'admin',
    params: idParams,
    response: compensationRecordSchema,
  }),
  listWorkerCompensation: defineRoute({
    method: 'GET',
    path: '/workers/:id/compensation',
    summary: "List a worker's pay records, newest first",
    access: 'manager',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(compensationRecordSchema),
  }),
  createCompensationRecord: defineRoute({
    method: 'POST',
    path: '/workers/:id/compensation',
    summary: 'Add a pay record',
    access: 'admin',
    status: 201,
    params: idParams,
    body: compensationFields.safeExtend({ id: clientIdField }),
    response: compensationRecordSchema,
  }),
  updateCompensationRecord: defineRoute({
    method: 'PATCH',
    path: '/compensation/:id',
    summary: 'Edit a pay record',
    access: 'admin',
    params: idParams,
    body: z.object(compensationShape).partial().extend({ version: versionField }),
    response: compensationRecordSchema,
  }),
  deleteCompensationRecord: defineRoute({
    method: 'DELETE',
    path: '/compensation/:id',
    summary: 'Delete a pay record',
    access: 'admin',
    params: idParams,
  }),
};
