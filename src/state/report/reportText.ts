import { WORDS } from '../i18n/words';
import type { Report } from './buildReport';

export function reportText(report: Report): string {
  const flag = report.untestableFlag ? ` (${report.untestableFlag})` : '';
  return [
    report.title,
    report.tag ? `${report.time} - ${report.tag}` : report.time,
    ...report.items.map(
      ({ code, title, mark, description, reason }) =>
        `${code} ${title}: ${reason === undefined ? mark : `${description} (${reason})`}`,
    ),
    `${WORDS[report.language].total}: ${report.total}${flag} - ${report.band.label}`,
    report.band.guidance,
    report.disclaimer,
  ].join('\n');
}
