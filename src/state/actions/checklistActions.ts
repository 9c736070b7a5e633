import type { ActionContext } from '../AppState';
import type { Checklist, ChecklistAnswers, Outcome } from '../rules/checklist';

export interface ChecklistActions {
  /** Rejects when the database cannot be read. */
  readChecklist(assessmentId: string): Promise<ChecklistAnswers>;
  saveChecklist(
    assessmentId: string,
    answers: ChecklistAnswers,
    outcome: Outcome,
  ): void;
}

export function createChecklistActions({
  queue,
  now,
  newId,
}: ActionContext): ChecklistActions {
  // What was last answered outranks the database, which may have refused it.
  const latest = new Map<string, Checklist>();

  return {
    async readChecklist(assessmentId) {
      const checklist =
        latest.get(assessmentId) ??
        (await queue.run(storage => storage.readChecklist(assessmentId)));
      return checklist?.answers ?? {};
    },
    saveChecklist(assessmentId, answers, outcome) {
      const checklist = {
        id: newId(),
        assessmentId,
        answers,
        outcome,
        savedAt: now(),
      };
      latest.set(assessmentId, checklist);
      queue.save(`checklist:${assessmentId}`, storage =>
        storage.saveChecklist(checklist),
      );
    },
  };
}
