import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/**
 * Runs an Expo command-line tool in `projectDirectory` and returns its standard output. It reads no
 * .env file, so the result is the same on every machine.
 */
export async function runExpo(
  tool: 'cli' | 'autolinking',
  commandArguments: string[],
  projectDirectory: string,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${tool}`), ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        APPLICATION_ID: '',
      },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
