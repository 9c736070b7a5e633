import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MIGRATIONS } from '../../src/state/storage/migrations';
import { openSqliteStorage } from '../../src/state/storage/sqliteStorage';
import { databaseOn } from '../support/databaseOn';
import { completedExam, draftExam } from '../support/scale';
import { connectTo, newFile, openFile } from '../support/sqlite';

test('the connection is durable, and overwrites what it deletes', async () => {
  const connection = connectTo(newFile());
  await openSqliteStorage(databaseOn(connection));
  const read = name => connection.pragma(name, { simple: true });
  expect(
    [
      'journal_mode',
      'synchronous',
      'fullfsync',
      'foreign_keys',
      'secure_delete',
    ].map(read),
  ).toEqual(['wal', 2, 1, 1, 1]);
});

test.each([
  "INSERT INTO item_scores VALUES ('draft', '1b', 3, 0, NULL)",
  "INSERT INTO item_scores VALUES ('draft', '10', 9, 0, NULL)",
  "INSERT INTO item_scores VALUES ('draft', '12', 0, 0, NULL)",
  "INSERT INTO item_scores VALUES ('draft', '11', NULL, 1, 'x')",
  "INSERT INTO item_scores VALUES ('draft', '7', 1, 1, 'x')",
  "INSERT INTO item_scores VALUES ('draft', '7', 1, 0, 'x')",
  "INSERT INTO item_scores VALUES ('nobody', '7', 1, 0, NULL)",
  'UPDATE assessments SET total = 43',
  "UPDATE assessments SET band = 'mild'",
  `UPDATE assessments SET tag = '${'x'.repeat(41)}'`,
])('the database itself refuses %s', async sql => {
  const file = newFile();
  await (await openFile(file)).saveExam(draftExam({}));
  expect(() => connectTo(file).exec(sql)).toThrow(/constraint failed/);
});

test.each([
  ['one exam', storage => storage.deleteExam('done')],
  ['all', storage => storage.deleteAll()],
])(
  'deleting %s leaves no tag or reason, past or present, in the files',
  async (_, erase) => {
    const file = newFile();
    const storage = await openFile(file);
    const onDisk = () =>
      readdirSync(dirname(file))
        .map(name => readFileSync(join(dirname(file), name), 'latin1'))
        .join();
    await storage.saveExam(
      draftExam({}, { id: 'done', tag: 'SECRET first typed, then changed' }),
    );
    await storage.saveExam(
      completedExam({ 7: 'SECRET reason' }, { tag: 'SECRET tag' }),
    );
    expect(onDisk()).toContain('SECRET');
    await erase(storage);
    expect(onDisk()).not.toContain('SECRET');
  },
);

// Each fixture was written by the app at that schema. Add one with each migration; never rewrite one.
test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of schema %i opens whole',
  async version => {
    const file = newFile();
    copyFileSync(join(__dirname, `../fixtures/schema-${version}.sqlite`), file);
    const storage = await openFile(file);
    expect(await storage.load()).toEqual({
      settings: { disclaimerAccepted: true, language: 'es' },
      draft: draftExam({ '1a': 1, '5L': '' }, { tag: 'Cama 2 ' }),
      draftDamaged: false,
    });
    expect(await storage.readCompleted('done')).toEqual(
      completedExam({ '5L': 3, 9: 2, '6R': 'Amputación' }, { tag: 'Bed 4 🚑' }),
    );
    expect(await storage.readChecklist('done')).toMatchObject({
      answers: { site: 'yes', score: 'no' },
      outcome: 'not_met',
    });
  },
);
