import { z } from 'zod';
import { SECOND_FACTOR_REQUIREMENTS } from '@/domain/rules/accounts';
import { nameField, tenantCodeField, versionField } from './fields';
import { defineRoute } from './route';

export const TENANT_NOT_FOUND_MESSAGE = 'Tenant not found';

export const TIME_ZONE_MESSAGE = 'Choose a time zone such as Europe/Lisbon';

function resolveTimeZone(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Takes only the letter case from Intl, which also replaces current names with old ones (Kyiv, Kiev). */
function normalizeTimeZoneCase(timeZone: string): string {
  const resolvedTimeZone = resolveTimeZone(timeZone);
  return resolvedTimeZone?.toLowerCase() === timeZone.toLowerCase() ? resolvedTimeZone : timeZone;
}

export const timeZoneField = z
  .string(TIME_ZONE_MESSAGE)
  .trim()
  .regex(/^[A-Za-z][\w/+-]{1,63}$/)
  .refine((timeZone) => resolveTimeZone(timeZone) !== undefined, TIME_ZONE_MESSAGE)
  .overwrite(normalizeTimeZoneCase);

export const publicTenantSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  /** Workers sign in with their company directory account, and have no password to set or reset here. */
  usesDirectory: z.boolean(),
});
export type PublicTenant = z.output<typeof publicTenantSchema>;

const tenantSettingsSchema = publicTenantSchema.extend({
  timeZone: z.string(),
  secondFactorRequirement: z.enum(SECOND_FACTOR_REQUIREMENTS),
  version: z.number(),
});
export type TenantSettings = z.output<typeof tenantSettingsSchema>;

export const tenantRoutes = {
  findTenant: defineRoute({
    method: 'GET',
    path: '/tenants/:code',
    summary: 'Look up a tenant by its code',
    access: 'public',
    params: z.object({ code: tenantCodeField }),
    response: publicTenantSchema,
  }),
  getTenantSettings: defineRoute({
    method: 'GET',
    path: '/tenant',
    summary: "Read the tenant's settings",
    access: 'admin',
    response: tenantSettingsSchema,
  }),
  updateTenantSettings: defineRoute({
    method: 'PATCH',
    path: '/tenant',
    summary: "Edit the tenant's name, time zone or second-factor requirement",
    access: 'admin',
    body: z.object({
      name: nameField.optional(),
      timeZone: timeZoneField.optional(),
      secondFactorRequirement: z.enum(SECOND_FACTOR_REQUIREMENTS, 'Choose one from the list').optional(),
      version: versionField,
    }),
    response: tenantSettingsSchema,
  }),
};
