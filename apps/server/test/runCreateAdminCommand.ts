import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const COMMAND_PATH = fileURLToPath(new URL('../src/createAdminCommand.ts', import.meta.url));

/** Runs the command in a process of its own, with `password` on its standard input. */
export function runCreateAdminCommand({ databaseUrl }, commandArguments, password) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
    child.stdin.end(`${password}\n`);
  });
}
