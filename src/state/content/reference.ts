import type { Criterion, Outcome } from '../rules/checklist';
import type { Language } from '../rules/settings';
import checklistEn from './checklist.en.json';
import checklistEs from './checklist.es.json';
import contraindicationsEn from './contraindications.en.json';
import contraindicationsEs from './contraindications.es.json';
import sources from './sources.json';

export interface Contraindication {
  readonly id: string;
  readonly order: number;
  readonly title: string;
  readonly classLabel: string;
  readonly threshold: string;
  readonly guidelineClass: string;
  readonly rationale: string;
  readonly management: readonly string[];
  readonly alternatives: readonly string[];
  readonly sources: readonly string[];
}

interface Contraindications {
  readonly intro: string;
  readonly rows: readonly Contraindication[];
  readonly omissions: {
    readonly title: string;
    readonly lines: readonly string[];
  };
}

export interface EvtCriterion extends Criterion {
  /** A word or two, for the list after "Not met". */
  readonly name: string;
  readonly text: string;
  readonly info: string;
}

interface EvtChecklist {
  readonly criteria: readonly EvtCriterion[];
  readonly advice: Readonly<Record<Outcome, string>>;
  readonly sources: readonly string[];
}

export const CONTRAINDICATIONS: Readonly<Record<Language, Contraindications>> =
  { en: contraindicationsEn, es: contraindicationsEs };

export const CHECKLIST: Readonly<Record<Language, EvtChecklist>> = {
  en: checklistEn,
  es: checklistEs,
};

/** Every source when no ids are given. */
export function citations(ids?: readonly string[]): string[] {
  return Object.entries(sources).flatMap(([id, citation]) =>
    !ids || ids.includes(id) ? citation : [],
  );
}
