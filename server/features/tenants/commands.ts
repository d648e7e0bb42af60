import { z } from 'zod';
import { emailField, nameField, tenantCodeField } from '@/domain/api/fields';
import { timeZoneField } from '@/domain/api/tenants';
import { formatCount } from '@/domain/rules/text';
import { buildSetPasswordPath } from '@/server/features/accounts/codes';
import { defineCommand, type OperatorCommand } from '@/server/platform/command';
import { resolveTenant } from './commandTargets';
import { createTenant, deleteTenant, setTenantSuspended } from './provisioning';
import { listTenants } from './queries';

const codeOptions = z.object({ code: tenantCodeField.describe('tenant code') });

export const tenantCommands: OperatorCommand[] = [
  defineCommand({
    name: 'create',
    summary: "create a tenant and its first admin, and print the admin's one-time code",
    options: codeOptions.extend({
      name: nameField.describe("the organization's name"),
      adminEmail: emailField.describe("the first admin's address"),
      adminFirstName: nameField.describe("the first admin's first name"),
      adminLastName: nameField.describe("the first admin's last name"),
      timeZone: timeZoneField.default('UTC').describe('IANA time zone (default: UTC)'),
    }),
    async run(services, options) {
      const created = await createTenant(services, options);
      const lines = [
        `Created tenant "${options.code}".`,
        `Setup code for ${options.adminEmail}, valid once within 7 days: ${created.setupCode}`,
        services.settings.PUBLIC_URL + buildSetPasswordPath(options.code, created.setupCode),
      ];
      return { text: lines.join('\n'), json: created };
    },
  }),

  defineCommand({
    name: 'list',
    summary: 'list all tenants',
    options: z.object({}),
    async run(services) {
      const tenants = await listTenants(services);
      const lines = tenants.map((tenant) =>
        [
          tenant.code,
          tenant.suspended ? 'suspended' : 'active',
          formatCount(tenant.workerCount, 'worker'),
          tenant.usesDirectory ? 'directory' : 'passwords',
          tenant.timeZone,
          tenant.name,
        ].join('\t'),
      );
      return { text: lines.join('\n') || 'No tenants yet. "tenant create" adds one.', json: tenants };
    },
  }),

  defineCommand({
    name: 'suspend',
    summary: 'hide a tenant and end all of its sessions, keeping its data',
    options: codeOptions,
    async run(services, { code }) {
      const { id } = await resolveTenant(services, code);
      await setTenantSuspended(services, id, true);
      return { text: `Suspended tenant "${code}".`, json: { tenantId: id, suspended: true } };
    },
  }),

  defineCommand({
    name: 'resume',
    summary: 'let the users of a suspended tenant sign in again',
    options: codeOptions,
    async run(services, { code }) {
      const { id } = await resolveTenant(services, code);
      await setTenantSuspended(services, id, false);
      return { text: `Resumed tenant "${code}".`, json: { tenantId: id, suspended: false } };
    },
  }),

  defineCommand({
    name: 'remove',
    summary: 'permanently delete a tenant and all of its data',
    options: codeOptions.extend({ confirm: tenantCodeField.optional().describe('the tenant code again') }),
    async run(services, { code, confirm }) {
      const { id, name } = await resolveTenant(services, code);
      if (confirm !== code) {
        throw new Error(`This permanently deletes all data of "${name}". To proceed, add --confirm ${code}`);
      }
      // Suspending first stops requests from writing during the deletion.
      await setTenantSuspended(services, id, true);
      await deleteTenant(services, id);
      return { text: `Removed tenant "${code}".`, json: { tenantId: id, removed: true } };
    },
  }),
];
