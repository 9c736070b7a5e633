import fc from 'fast-check';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join } from 'node:path';
import {
  closeConnections,
  contentsOf,
  newFile,
  openFile,
} from '../support/sqlite';
import { examAtStep } from './examAtStep';

const MODULES = join(__dirname, '../../node_modules');
const MOMENTS_MS = fc
  .sample(fc.nat(12000), { seed: 42, numRuns: 200, unbiased: true })
  .map(micro => micro / 1000);

/** Kills the writer that long after its first save, and returns the last step that it acknowledged. */
async function writeUntilKilled(writer, file, firstStep, momentMs) {
  const child = spawn(process.execPath, [writer, file, String(firstStep)], {
    env: { NODE_PATH: MODULES },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stdout.once('data', () => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, momentMs);
    child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

test('a writer killed at 200 moments loses no acknowledged answer', async () => {
  const file = newFile();
  const writer = join(dirname(file), 'writer.cjs');
  execFileSync(join(MODULES, '.bin/rolldown'), [
    join(__dirname, 'writer.ts'),
    '--file',
    writer,
    '--format',
    'cjs',
    '--platform',
    'node',
    '--external',
    'better-sqlite3',
  ]);

  let step = 0;
  for (const momentMs of MOMENTS_MS) {
    const acknowledged = await writeUntilKilled(
      writer,
      file,
      step + 1,
      momentMs,
    );
    const { draft, draftDamaged } = await (await openFile(file)).load();
    step = Number(draft.tag);
    expect([acknowledged, acknowledged + 1]).toContain(step);
    expect({
      draft,
      draftDamaged,
      integrity: contentsOf(file).integrity,
    }).toEqual({
      draft: examAtStep(step),
      draftDamaged: false,
      integrity: 'ok',
    });
    closeConnections();
  }
}, 600000);
