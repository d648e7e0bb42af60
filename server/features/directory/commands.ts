import { readFile } from 'node:fs/promises';
import { PresenceFilter } from 'ldapts';
import { z } from 'zod';
import { emailField } from '@/domain/api/fields';
import { formatCount } from '@/domain/rules/text';
import { deleteTenantSessions } from '@/server/features/sessions/queries';
import { resolveTenant, tenantOptions } from '@/server/features/tenants/commandTargets';
import { writeAuditEntry } from '@/server/platform/audit';
import { defineCommand, type OperatorCommand } from '@/server/platform/command';
import { runInTenant, type TenantContext } from '@/server/platform/context';
import { findEntries } from './authentication';
import { runInDirectory, selectTransport, type DirectoryConfig } from './connection';
import {
  decryptDirectory,
  deleteDirectory,
  findDirectory,
  insertDirectory,
  listEmergencyAdminEmails,
  unlinkAllDirectoryEntries,
} from './queries';

const connectOptions = tenantOptions.extend({
  url: z
    .url({ protocol: /^ldaps?$/, hostname: /./, error: 'Use an ldaps:// or ldap:// URL' })
    .describe('ldaps://host, or ldap://host for StartTLS'),
  searchBase: z.string().trim().min(1).describe('DN under which users are searched'),
  mailAttribute: z
    .string()
    .regex(/^[A-Za-z][A-Za-z0-9-]*$/, 'Use an attribute name such as mail or userPrincipalName')
    .default('mail')
    .describe('attribute that holds the sign-in address (default: mail)'),
  bindDn: z.string().trim().min(1).describe('DN of the service account'),
  bindPasswordFile: z.string().describe("file with the service account's password"),
  caFile: z.string().optional().describe("PEM file of the CA that signed the directory's certificate"),
});

/** The password comes from a file, to keep it out of the process list and the shell history. */
async function readConfig(options: z.output<typeof connectOptions>): Promise<DirectoryConfig> {
  const { url, searchBase, mailAttribute, bindDn, bindPasswordFile, caFile } = options;
  const bindPassword = (await readFile(bindPasswordFile, 'utf8')).replace(/\r?\n$/, '');
  if (bindPassword === '') throw new Error(`--bind-password-file: ${bindPasswordFile} is empty`);
  const caCertificate = caFile ? await readFile(caFile, 'utf8') : null;
  return { url, searchBase, mailAttribute, bindDn, bindPassword, caCertificate };
}

/** Binds and searches as sign-in does. Returns the DNs of the entries that have `email`. */
function testConnection(config: DirectoryConfig, email?: string): Promise<string[]> {
  const { url, searchBase, mailAttribute } = config;
  return runInDirectory(config, async (client) => {
    const filter = new PresenceFilter({ attribute: mailAttribute });
    const { searchEntries } = await client.search(searchBase, {
      filter,
      attributes: [mailAttribute],
      sizeLimit: 1,
    });
    if (searchEntries.length === 0) throw new Error(`No entry under "${searchBase}" has "${mailAttribute}"`);
    const entries = email ? await findEntries(client, config, email) : [];
    return entries.map(({ dn }) => dn);
  }).catch((error: unknown) => {
    throw new Error(`The directory test failed for ${url} over ${selectTransport(config)}: ${String(error)}`);
  });
}

function writeTenantAuditEntry(context: TenantContext, action: string): void {
  writeAuditEntry(context, { entityType: 'tenant', entityId: context.tenantId, action });
}

function createNoDirectoryError(tenantCode: string): Error {
  return new Error(`Tenant "${tenantCode}" has no directory. "directory connect" adds one.`);
}

export const directoryCommands: OperatorCommand[] = [
  defineCommand({
    name: 'connect',
    summary: 'test and save the connection; a first connection ends all sessions and local passwords',
    options: connectOptions,
    async run(services, options) {
      const tenant = await resolveTenant(services, options.tenant);
      const config = await readConfig(options);
      await testConnection(config);
      await runInTenant(services, tenant.id, async (context) => {
        const wasConnected = await deleteDirectory(context);
        await insertDirectory(context, config);
        if (!wasConnected) await deleteTenantSessions(context);
        writeTenantAuditEntry(context, 'directoryConnected');
      });
      const transport = selectTransport(config);
      return {
        text: `Tenant "${tenant.code}" now signs in through ${config.url} over ${transport}.`,
        json: { url: config.url, transport },
      };
    },
  }),

  defineCommand({
    name: 'test',
    summary: 'test the saved connection and list the admins with emergency access',
    options: tenantOptions.extend({ email: emailField.optional().describe('an address to look up') }),
    async run(services, { tenant: code, email }) {
      const tenant = await resolveTenant(services, code);
      const [directory, emergencyAdmins] = await runInTenant(services, tenant.id, (context) =>
        Promise.all([findDirectory(context), listEmergencyAdminEmails(context)]),
      );
      if (!directory) throw createNoDirectoryError(code);
      const matchingDns = await testConnection(decryptDirectory(services.settings, directory), email);
      const transport = selectTransport(directory);
      const lines = [
        `Bound to ${directory.url} over ${transport} as ${directory.bindDn}.`,
        `Admins with emergency access: ${emergencyAdmins.join(', ') || 'none'}`,
      ];
      if (email)
        lines.push(`Entries with ${email} (sign-in needs exactly one): ${matchingDns.join('; ') || 'none'}`);
      return {
        text: lines.join('\n'),
        json: { url: directory.url, transport, emergencyAdmins, matchingDns },
      };
    },
  }),

  defineCommand({
    name: 'disconnect',
    summary: 'return a tenant to local passwords and end all of its sessions',
    options: tenantOptions,
    async run(services, { tenant: code }) {
      const tenant = await resolveTenant(services, code);
      await runInTenant(services, tenant.id, async (context) => {
        if (!(await deleteDirectory(context))) throw createNoDirectoryError(code);
        await deleteTenantSessions(context);
        writeTenantAuditEntry(context, 'directoryDisconnected');
      });
      return {
        text: `Tenant "${code}" now uses local passwords. Users without one set it through "Forgot password".`,
        json: { usesDirectory: false },
      };
    },
  }),

  defineCommand({
    name: 'unlink-all',
    summary: 'forget every link to an entry, after a move to a directory with new entry ids',
    options: tenantOptions,
    async run(services, options) {
      const tenant = await resolveTenant(services, options.tenant);
      const accountCount = await runInTenant(services, tenant.id, async (context) => {
        writeTenantAuditEntry(context, 'directoryEntriesUnlinked');
        return unlinkAllDirectoryEntries(context);
      });
      return { text: `Unlinked ${formatCount(accountCount, 'account')}.`, json: { accountCount } };
    },
  }),
];
