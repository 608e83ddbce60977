import { runCli } from '../../src/commands/run-cli.js';

/** Runs the CLI in this process, with DATABASE_URL as its only variable. */
export async function runCommand(databaseUrl: string | undefined, ...args: string[]) {
  const result = { stdout: '', stderr: '' };
  const exitCode = await runCli(args, {
    environment: { DATABASE_URL: databaseUrl },
    writeOutput: (text) => (result.stdout += text),
    writeError: (text) => (result.stderr += text),
  });
  return { ...result, exitCode };
}
