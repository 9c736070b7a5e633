import type { Outcome } from '../rules/checklist';
import { readSettings } from '../rules/settings';
import {
  transact,
  type Database,
  type SqlValue,
  type Statement,
} from './Database';
import {
  examOfRow,
  examStatements,
  SELECT_EXAMS,
  type StoredExam,
} from './examRows';
import { prepareDatabase } from './migrations';
import { historyRowOf, type Storage } from './Storage';

export async function openSqliteStorage(database: Database): Promise<Storage> {
  await prepareDatabase(database);

  async function selectExams(
    clauses: string,
    values?: SqlValue[],
  ): Promise<StoredExam[]> {
    return (await database.execute(`${SELECT_EXAMS} ${clauses}`, values)).map(
      examOfRow,
    );
  }

  async function erase(statements: Statement[]): Promise<void> {
    await transact(database, statements);
    // Deleted text stays in the write-ahead log until it is truncated. The rows are gone
    // either way, so a failure here is not a failed delete; the next one truncates again.
    await database
      .execute('PRAGMA wal_checkpoint(TRUNCATE)')
      .catch(() => undefined);
  }

  return {
    async load() {
      const rows = await database.execute('SELECT key, value FROM settings');
      const [draft] = await selectExams("WHERE status = 'in_progress'");
      return {
        settings: readSettings(key => rows.find(row => row.key === key)?.value),
        draft: draft?.exam ?? null,
        draftDamaged: draft?.damaged ?? false,
      };
    },
    saveSettings: settings =>
      transact(
        database,
        Object.entries(settings).map(([key, value]) => [
          'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
          [key, String(value)],
        ]),
      ),
    saveExam: exam => transact(database, examStatements(exam)),
    async readCompleted(id) {
      const [stored] = await selectExams(
        "WHERE id = ? AND status = 'completed'",
        [id],
      );
      return stored && !stored.damaged ? stored.exam : null;
    },
    async listCompleted(limit, after) {
      const stored = await selectExams(
        `WHERE status = 'completed' ${after ? 'AND (updated_at, id) < (?, ?)' : ''}
         ORDER BY updated_at DESC, id DESC LIMIT ?`,
        after ? [after.finishedAt, after.id, limit] : [limit],
      );
      return stored.map(({ exam, damaged }) => ({
        ...historyRowOf(exam),
        ...(damaged && { score: null }),
      }));
    },
    deleteExam: id => erase([['DELETE FROM assessments WHERE id = ?', [id]]]),
    // Children first: emptying a table whole is far quicker than cascading row by row.
    deleteAll: () =>
      erase([
        ['DELETE FROM item_scores'],
        ['DELETE FROM evt_checklists'],
        ['DELETE FROM assessments'],
      ]),
    saveChecklist: ({ id, assessmentId, answers, outcome, savedAt }) =>
      transact(database, [
        [
          `INSERT OR REPLACE INTO evt_checklists (id, assessment_id, answers, outcome, saved_at)
           VALUES (?, ?, ?, ?, ?)`,
          [id, assessmentId, JSON.stringify(answers), outcome, savedAt],
        ],
      ]),
    async readChecklist(assessmentId) {
      const [row] = await database.execute(
        'SELECT * FROM evt_checklists WHERE assessment_id = ?',
        [assessmentId],
      );
      return row
        ? {
            id: String(row.id),
            assessmentId,
            answers: JSON.parse(String(row.answers)),
            outcome: row.outcome as Outcome,
            savedAt: String(row.saved_at),
          }
        : null;
    },
  };
}
