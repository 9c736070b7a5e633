import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a shell command in the project's root, and stops the script if it fails. */
export function run(command) {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function succeeds(command) {
  return (
    spawnSync(command, { cwd: ROOT, shell: true, stdio: 'ignore' }).status === 0
  );
}
