import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { OperatorError } from '../core/operatorError';
import { serverPath } from '../core/paths';
import { Refusal } from '../core/refusal';
import { nameOf, operate, operatorCommands } from './operatorCommands';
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

for (const definition of operatorCommands) {
  const command = program
    .command(definition.usage)
    .description(definition.summary)
    .option('--demo', "work on the demo's store");
  command.action(async () => {
    const args = command.registeredArguments.flatMap((argument, index) => {
      const value = command.processedArgs[index] as string | string[] | undefined;
      return argument.name() === 'file' && typeof value === 'string' ? resolve(value) : value;
    });
    const mode = command.opts<{ demo?: boolean }>().demo ? 'demo' : 'serve';
    console.log(await operate(mode, { name: nameOf(definition), args }));
  });
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
