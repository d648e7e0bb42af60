import { runForUser, userOptions } from '@/server/features/tenants/commandTargets';
import { defineCommand } from '@/server/platform/command';
import { resetSecondFactor } from './enrollment';

export const resetSecondFactorCommand = defineCommand({
  name: 'reset-second-factor',
  summary: "remove a user's authenticator and recovery codes, and end their sessions",
  options: userOptions,
  async run(services, options) {
    await runForUser(services, options, resetSecondFactor);
    return { text: `Reset the second factor of ${options.email}.`, json: { hasSecondFactor: false } };
  },
});
