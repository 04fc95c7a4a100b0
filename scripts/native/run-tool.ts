import { spawnSync } from 'node:child_process';

/** Runs `command` from PATH and returns its standard output. Throws if it is missing or fails. */
export function runTool(command: string, commandArguments: string[], input = ''): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    input,
    encoding: 'utf8',
  });
  if (error && 'code' in error && error.code === 'ENOENT') {
    throw new Error(`${command} is not on PATH. See "Checks" in docs/android-alarms.md.`);
  }
  if (error) throw error;
  if (status !== 0) throw new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  return stdout;
}
