import { Command, Option, type OutputConfiguration } from 'commander';
import kebabCase from 'lodash/kebabCase';
import type { z } from 'zod';
import type { Services } from './services';

interface CommandResult {
  text: string;
  /** Printed instead of `text` with `--json`. */
  json: object;
}

type OptionsSchema = z.ZodObject<Record<string, z.ZodType>>;

export interface OperatorCommand<Schema extends OptionsSchema = OptionsSchema> {
  name: string;
  summary: string;
  /** Each key becomes a `--kebab-case <value>` option, with the field's description as its help. */
  options: Schema;
  run(services: Services, options: z.output<Schema>): Promise<CommandResult>;
}

export interface CommandGroup {
  name: string;
  summary: string;
  commands: (OperatorCommand | CommandGroup)[];
}

interface CommandEnvironment extends Required<Pick<OutputConfiguration, 'writeOut' | 'writeErr'>> {
  /** Called only when a command runs, so that `--help` needs no settings. */
  createServices(): Services;
}

export function defineCommand<Schema extends OptionsSchema>(
  command: OperatorCommand<Schema>,
): OperatorCommand {
  return command;
}

function parseOptions(schema: OptionsSchema, rawOptions: unknown): z.output<OptionsSchema> {
  const result = schema.safeParse(rawOptions);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `--${kebabCase(String(path[0]))}: ${message}`);
  throw new Error([...new Set(lines)].join('\n'));
}

function configureCommand(
  command: Command,
  definition: OperatorCommand,
  environment: CommandEnvironment,
): void {
  for (const [key, field] of Object.entries(definition.options.shape)) {
    const isMandatory = !field.safeParse(undefined).success;
    command.addOption(
      new Option(`--${kebabCase(key)} <value>`, field.description).makeOptionMandatory(isMandatory),
    );
  }
  command.option('--json', 'print the result as JSON').action(async (rawOptions: { json?: boolean }) => {
    const options = parseOptions(definition.options, rawOptions);
    const services = environment.createServices();
    const { text, json } = await definition.run(services, options).finally(() => services.pool.end());
    environment.writeOut(`${rawOptions.json ? JSON.stringify(json) : text}\n`);
  });
}

function addSubcommands(parent: Command, group: CommandGroup, environment: CommandEnvironment): void {
  for (const definition of group.commands) {
    const command = parent.command(definition.name).description(definition.summary);
    if ('commands' in definition) addSubcommands(command, definition, environment);
    else configureCommand(command, definition, environment);
  }
}

/** Rejects with a CommanderError after it has printed help or a usage error. */
export async function runCommandLine(
  root: CommandGroup,
  commandArguments: string[],
  environment: CommandEnvironment,
): Promise<void> {
  const { writeOut, writeErr } = environment;
  const program = new Command(root.name)
    .description(root.summary)
    .configureOutput({ writeOut, writeErr })
    .showHelpAfterError()
    .exitOverride();
  addSubcommands(program, root, environment);
  await program.parseAsync(commandArguments, { from: 'user' });
}
