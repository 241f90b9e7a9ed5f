import { spawnSync } from 'node:child_process';
import { resolveProjectPath } from '../projectFiles';

/** Runs `executable` in the project root and returns its stdout. A failure throws with both output streams. */
export function runCommand(executable: string, args: string[]): string {
  const { error, status, signal, stdout, stderr } = spawnSync(
    executable,
    args,
    {
      cwd: resolveProjectPath(),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${executable} ${args.join(' ')} exited with ${status ?? signal}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

/** Runs the script that `moduleId` resolves to and returns its stdout. */
export function runNodeScript(moduleId: string, args: string[]): string {
  return runCommand(process.execPath, [require.resolve(moduleId), ...args]);
}
