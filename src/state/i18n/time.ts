// Imported by path: Metro does not shake the unused rest out of date-fns.
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language } from '../rules/settings';
import { WORDS } from './words';

const LOCALES = { en: enUS, es };

// The month is always named: 01/02 is two different days on two sides of a border.
const PATTERNS = {
  list: { en: 'd MMM yyyy, HH:mm', es: 'd MMM yyyy, HH:mm' },
  report: {
    en: "d MMMM yyyy, HH:mm '(UTC'xxx')'",
    es: "d 'de' MMMM 'de' yyyy, HH:mm '(UTC'xxx')'",
  },
};

export function formatTime(
  iso: string,
  language: Language,
  style: keyof typeof PATTERNS,
): string {
  const time = new Date(iso);
  return isValid(time)
    ? format(time, PATTERNS[style][language], { locale: LOCALES[language] })
    : WORDS[language].unknownTime;
}
