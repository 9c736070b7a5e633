import { bandText, type Band } from '../content/bands';
import { SCALE } from '../content/scale';
import { formatTime } from '../i18n/time';
import { WORDS } from '../i18n/words';
import { reasonOf, scoreOf, type Answers } from '../rules/answers';
import { isLowTotal, usuallyDisabling } from '../rules/disabling';
import type { Exam } from '../rules/exam';
import type { ItemCode } from '../rules/items';
import { noteFor } from '../rules/notes';
import type { Language } from '../rules/settings';
import { summarise } from '../rules/summary';

export interface ReportItem {
  readonly code: ItemCode;
  readonly title: string;
  /** The score, the short mark for untestable, or a dash. */
  readonly mark: string;
  /** The chosen option's label. */
  readonly description: string;
  /** Present on an untestable item alone. */
  readonly reason?: string;
  readonly note?: string;
}

/** Everything that the Result page, the shared text and the PDF show. They only lay it out. */
export interface Report {
  readonly language: Language;
  readonly title: string;
  readonly time: string;
  readonly tag: string | null;
  readonly total: number;
  readonly untestableFlag: string | null;
  readonly band: Band;
  readonly items: readonly ReportItem[];
  readonly notes: readonly string[];
  /** Present at low totals, with or without findings. */
  readonly disabling: {
    readonly title: string;
    readonly findings: readonly string[];
    readonly test: string;
  } | null;
  readonly disclaimer: string;
  readonly contentVersion: string;
}

export function reportItems(
  answers: Answers,
  language: Language,
): ReportItem[] {
  const { items, notes } = SCALE[language];
  const words = WORDS[language].exam;
  return items.map(({ code, title, options }) => {
    const option = options.find(
      ({ score }) => score === scoreOf(answers[code]),
    );
    const reason = reasonOf(answers[code]);
    const note = noteFor(answers, code);
    const [mark, description] =
      reason === undefined
        ? [String(option?.score ?? '–'), option?.label ?? words.notScored]
        : [words.untestableShort, words.untestable];
    return {
      code,
      title,
      mark,
      description,
      reason,
      note: note && notes[note],
    };
  });
}

/** One line for each note, however many items share it. */
function noteLines(items: readonly ReportItem[]): string[] {
  const notes = new Set(items.flatMap(({ note }) => note ?? []));
  return [...notes].map(note => {
    const names = items
      .filter(item => item.note === note)
      .map(({ code, title }) => `${code} ${title}`);
    return `${names.join(', ')}: ${note}`;
  });
}

export function buildReport(exam: Exam, language: Language): Report {
  const words = WORDS[language];
  const { disabling } = SCALE[language];
  const { total, band, hasUntestable } = summarise(exam.answers);
  const items = reportItems(exam.answers, language);
  const findings = usuallyDisabling(exam.answers).map(
    ({ key, codes }) =>
      `${disabling.findings[key]} (${words.result.onItems(codes)})`,
  );
  return {
    language,
    title: words.result.reportTitle,
    time: formatTime(exam.updatedAt, language, 'report'),
    tag: exam.tag ? words.result.tag(exam.tag) : null,
    total,
    untestableFlag: hasUntestable ? words.includesUntestable : null,
    band: bandText(band, language, exam.contentVersion),
    items,
    notes: noteLines(items),
    disabling: isLowTotal(total)
      ? {
          title:
            findings.length > 0
              ? disabling.title
              : words.result.disablingQuestion,
          findings,
          test: disabling.test,
        }
      : null,
    disclaimer: words.disclaimer.notice,
    contentVersion: words.contentVersion(exam.contentVersion),
  };
}
