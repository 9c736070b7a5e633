import { draftOf, type ActionContext, type AppState } from '../AppState';
import { CONTENT_VERSION } from '../content/bands';
import { unansweredItems } from '../rules/answers';
import { applyEdit, newExam, type Edit, type Exam } from '../rules/exam';
import type { ItemCode } from '../rules/items';

export type AnswerEdit = Extract<Edit, { code: ItemCode }>;
export type Finishing =
  { readonly examId: string } | { readonly firstMissing: ItemCode };

export interface ExamActions {
  /** False, with nothing changed, when an exam is already in progress. */
  startExam(): Promise<boolean>;
  discardAndStartExam(): void;
  answer(edit: AnswerEdit): void;
  setTag(text: string): void;
  restart(): void;
  /** Null when no exam is in progress. */
  finish(): Finishing | null;
}

const FRESH_PAGE = {
  lastAnswered: null,
  showMissing: false,
  draftDamaged: false,
} as const;

export function createExamActions({
  get,
  set,
  loaded,
  queue,
  now,
  newId,
}: ActionContext): ExamActions {
  function save(exam: Exam): void {
    queue.save(`exam:${exam.id}`, storage => storage.saveExam(exam));
  }

  function begin(): void {
    const exam = newExam(newId(), now(), CONTENT_VERSION);
    set({ exam, ...FRESH_PAGE });
    save(exam);
  }

  /** A pure transition, then the state, then the queued save. */
  function edit(change: Edit, alongside?: Partial<AppState>): Exam | null {
    const before = get().exam;
    const exam = before && applyEdit(before, change, now());
    if (!exam || exam === before) {
      return null;
    }
    set({ exam, ...alongside });
    save(exam);
    return exam;
  }

  return {
    async startExam() {
      await loaded;
      if (draftOf(get())) {
        return false;
      }
      begin();
      return true;
    },
    discardAndStartExam() {
      const draft = draftOf(get());
      if (draft) {
        queue.save(`exam:${draft.id}`, storage => storage.deleteExam(draft.id));
      }
      begin();
    },
    answer(change) {
      edit(change, { lastAnswered: change.code });
    },
    setTag(text) {
      edit({ type: 'tag', text });
    },
    restart() {
      edit({ type: 'restart' }, { ...FRESH_PAGE, attempt: get().attempt + 1 });
    },
    finish() {
      const [firstMissing] = unansweredItems(get().exam?.answers ?? {});
      if (firstMissing) {
        set({ showMissing: true, lastAnswered: null });
        return { firstMissing };
      }
      const exam = edit({ type: 'finish', contentVersion: CONTENT_VERSION });
      if (!exam) {
        return null;
      }
      set({ finished: [...get().finished, exam] });
      return { examId: exam.id };
    },
  };
}
