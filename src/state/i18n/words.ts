import type { Language } from '../rules/settings';
import { en } from './en';
import { es } from './es';

export type Words = typeof en;

export const WORDS: Readonly<Record<Language, Words>> = { en, es };
