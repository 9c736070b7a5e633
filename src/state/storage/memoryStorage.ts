import type { Checklist } from '../rules/checklist';
import type { Exam } from '../rules/exam';
import type { Settings } from '../rules/settings';
import { historyRowOf, newestFirst, type Storage } from './Storage';

/** Stands in when the database cannot be opened, so that an exam can still run. */
export function createMemoryStorage(): Storage {
  let settings: Settings = {};
  const exams = new Map<string, Exam>();
  const checklists = new Map<string, Checklist>();
  const withStatus = (status: Exam['status']): Exam[] =>
    [...exams.values()].filter(exam => exam.status === status);

  return {
    async load() {
      return {
        settings,
        draft: withStatus('in_progress')[0] ?? null,
        draftDamaged: false,
      };
    },
    async saveSettings(changed) {
      settings = { ...settings, ...changed };
    },
    async saveExam(exam) {
      if (
        exam.status === 'in_progress' &&
        withStatus('in_progress').some(({ id }) => id !== exam.id)
      ) {
        throw new Error('Another exam is in progress');
      }
      exams.set(exam.id, exam);
    },
    async readCompleted(id) {
      return withStatus('completed').find(exam => exam.id === id) ?? null;
    },
    async listCompleted(limit, after) {
      return withStatus('completed')
        .map(historyRowOf)
        .filter(row => !after || newestFirst(after, row) < 0)
        .sort(newestFirst)
        .slice(0, limit);
    },
    async deleteExam(id) {
      exams.delete(id);
      checklists.delete(id);
    },
    async deleteAll() {
      exams.clear();
      checklists.clear();
    },
    async saveChecklist(checklist) {
      if (!exams.has(checklist.assessmentId)) {
        throw new Error('No such exam');
      }
      checklists.set(checklist.assessmentId, checklist);
    },
    async readChecklist(assessmentId) {
      return checklists.get(assessmentId) ?? null;
    },
  };
}
