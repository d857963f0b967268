import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { OperatorError } from '../core/operatorError';
import { serverPath } from '../core/paths';
import { Refusal } from '../core/refusal';
import { nameOf, operate, operatorCommands, restoreInstallation } from './operatorCommands';
import { runServer } from './runServer';
import { uploadCommand } from './upload';

const { version } = JSON.parse(readFileSync(serverPath('../package.json'), 'utf8')) as {
  version: string;
};

const program = new Command('nightlife')
  .description(
    'The Nightlife server. Its settings are environment variables: see docs/operating.md.',
  )
  .version(version)
  .showHelpAfterError();

program
  .command('demo')
  .description('try the product in a fictional city')
  .option('--lan', 'let a phone on this network reach it')
  .action((options: { lan?: boolean }) => runServer('demo', options));

program
  .command('stand-in')
  .description('run an empty server in memory, for tests')
  .action(() => runServer('stand-in'));

program
  .command('serve')
  .description('run the real server')
  .action(() => runServer('serve'));

program.addCommand(uploadCommand);

const DEMO_OPTION = ['--demo', "work on the demo's store"] as const;
type StoreOptions = { demo?: boolean };
const modeOf = ({ demo }: StoreOptions) => (demo ? 'demo' : 'serve');

for (const definition of operatorCommands) {
  const command = program
    .command(definition.usage)
    .description(definition.summary)
    .option(...DEMO_OPTION);
  command.action(async () => {
    const args = command.registeredArguments.flatMap((argument, index) => {
      const value = command.processedArgs[index] as string | string[] | undefined;
      // A running server, which may do the work, has another working directory.
      return /^(file|folder)$/.test(argument.name()) && typeof value === 'string'
        ? resolve(value)
        : value;
    });
    console.log(await operate(modeOf(command.opts()), { name: nameOf(definition), args }));
  });
}

program
  .command('restore <folder>')
  .description('fill an empty store from a backup, while no server runs on it')
  .option(...DEMO_OPTION)
  .action(async (folder: string, options: StoreOptions) => {
    console.log(await restoreInstallation(modeOf(options), folder));
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
