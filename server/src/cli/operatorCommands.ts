import { buildApp } from '../app';
import type { OperatorCommand, Runtime } from '../core/feature';
import { OperatorError } from '../core/operatorError';
import type { Mode } from '../core/settings';
import { features } from '../features';
import { backupCommand } from './backup/backup';
import { restoreBackup } from './backup/restore';
import { readEnvironment } from './environment';
import { dataDirOf, openInstallation } from './installation';
import { askRunningServer, type OperatorCall } from './operatorSocket';

export const operatorCommands: OperatorCommand[] = [
  ...features.flatMap((it) => it.commands ?? []),
  backupCommand,
];

export const nameOf = ({ usage }: OperatorCommand) => usage.replace(/ .*/, '');

export function runOperatorCommand(runtime: Runtime, { name, args }: OperatorCall) {
  const command = operatorCommands.find((each) => nameOf(each) === name);
  if (!command) throw new OperatorError(`The running server has no command called ${name}.`);
  // JSON turns an argument that was left out into null.
  return command.run(
    runtime.context(),
    args.map((arg) => arg ?? undefined),
  );
}

/** Runs a command against the store that the settings name, whether or not a server is up. */
export async function operate(mode: Mode, call: OperatorCall): Promise<string> {
  const environment = readEnvironment(mode);
  const dataDir = dataDirOf(mode, environment);
  const answer = environment.DATABASE_URL ? undefined : await askRunningServer(dataDir, call);
  if (answer !== undefined) return answer;

  const dependencies = await openInstallation(mode, environment, dataDir);
  try {
    const runtime = await buildApp(dependencies);
    return await runOperatorCommand(runtime, call).finally(() => runtime.app.close());
  } finally {
    await dependencies.store.close();
  }
}

export async function restoreInstallation(mode: Mode, folder: string): Promise<string> {
  const environment = readEnvironment(mode);
  const { store, ports } = await openInstallation(mode, environment, dataDirOf(mode, environment));
  return restoreBackup(folder, { db: store.db, storage: ports.storage, mode }).finally(() =>
    store.close(),
  );
}
