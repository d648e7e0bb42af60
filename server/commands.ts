import { z } from 'zod';
import { emailField } from '@/domain/api/fields';
import { formatCount } from '@/domain/rules/text';
import { issueCodeCommand } from './features/accounts/commands';
import { directoryCommands } from './features/directory/commands';
import { directoryUserCommands } from './features/directory/userCommands';
import { reencryptBindPassword } from './features/directory/queries';
import { resetSecondFactorCommand } from './features/secondFactor/commands';
import { reencryptAuthenticatorKeys } from './features/secondFactor/queries';
import { tenantCommands } from './features/tenants/commands';
import { listTenants } from './features/tenants/queries';
import { defineCommand, type CommandGroup } from './platform/command';
import { runInTenant } from './platform/context';
import { sendMail } from './platform/mail';
import { migrateDatabase } from './platform/migrate';

const migrateCommand = defineCommand({
  name: 'migrate',
  summary: 'bring the database up to date',
  options: z.object({}),
  async run(services) {
    const migrationNames = await migrateDatabase(services);
    return {
      text: `Applied ${formatCount(migrationNames.length, 'migration')}. The database is up to date.`,
      json: { applied: migrationNames },
    };
  },
});

const testMailCommand = defineCommand({
  name: 'test',
  summary: 'send a test mail through SMTP_URL, bypassing the queue',
  options: z.object({ to: emailField.describe('recipient address') }),
  async run(services, { to }) {
    await sendMail(services, to, {
      subject: 'Orrery can send mail',
      paragraphs: [
        'This is a test from the operator of your Orrery server. There is nothing you need to do.',
      ],
      link: { label: 'Open Orrery', path: '/' },
    }).catch((cause: unknown) => {
      throw new Error('The server at SMTP_URL did not accept the message.', { cause });
    });
    return { text: `The mail server accepted a message to ${to}.`, json: { to } };
  },
});

const reencryptCommand = defineCommand({
  name: 'reencrypt',
  summary: 'encrypt all directory passwords and authenticator keys with the first of ENCRYPTION_KEYS',
  options: z.object({}),
  async run(services) {
    let secretCount = 0;
    for (const tenant of await listTenants(services)) {
      secretCount += await runInTenant(services, tenant.id, reencryptBindPassword);
      secretCount += await runInTenant(services, tenant.id, reencryptAuthenticatorKeys);
    }
    return {
      text: `Encrypted ${formatCount(secretCount, 'secret')} with the first key. The other keys can be removed.`,
      json: { secretCount },
    };
  },
});

export const operatorCommands: CommandGroup = {
  name: 'cli',
  summary: "Operator commands for Orrery. They read the server's environment variables.",
  commands: [
    migrateCommand,
    { name: 'tenant', summary: 'manage tenants', commands: tenantCommands },
    {
      name: 'user',
      summary: 'help a locked-out user',
      commands: [issueCodeCommand, resetSecondFactorCommand],
    },
    {
      name: 'directory',
      summary: "manage a tenant's LDAP directory",
      commands: [...directoryCommands, ...directoryUserCommands],
    },
    { name: 'mail', summary: 'check outgoing mail', commands: [testMailCommand] },
    { name: 'secrets', summary: 'rotate the encryption key', commands: [reencryptCommand] },
  ],
};
