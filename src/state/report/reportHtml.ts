import { WORDS } from '../i18n/words';
import type { Report, ReportItem } from './buildReport';

// No backgrounds, which printers drop. Sized so that the longest report fits one A4 or Letter page.
const STYLE = `
@page { margin: 12mm; }
body { margin: 0; color: #000; font: 9pt/1.3 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 16pt; }
h2 { margin: 7pt 0 2pt; font-size: 9.5pt; }
p { margin: 2pt 0; }
section { margin: 7pt 0; padding: 6pt 9pt; border: 1.5pt solid #000; font-size: 10.5pt; }
section b { font-size: 18pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2pt 8pt 2pt 0; border-top: 0.5pt solid #999; text-align: left; vertical-align: top; }
th, td.mark { width: 1%; white-space: nowrap; }
td.mark { padding: 2pt 10pt; font-weight: bold; text-align: center; }
footer { margin-top: 7pt; padding-top: 3pt; border-top: 0.5pt solid #999; font-size: 8pt; }`;

/** Every string passes through here, because Android renders the page with scripts on. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function element(name: string, text: string): string {
  return `<${name}>${escapeHtml(text)}</${name}>`;
}

function itemRow({
  code,
  title,
  mark,
  description,
  reason,
}: ReportItem): string {
  return `<tr>${element('th', code)}${element('th', title)}<td class="mark">${escapeHtml(mark)}</td>${element(
    'td',
    reason === undefined ? description : `${description}: ${reason}`,
  )}</tr>`;
}

function passage(heading: string, lines: readonly string[]): string {
  return lines.length > 0
    ? element('h2', heading) + lines.map(line => element('p', line)).join('')
    : '';
}

export function reportHtml(report: Report): string {
  const words = WORDS[report.language];
  const { band, disabling, items, untestableFlag } = report;
  return `<!doctype html>
<html lang="${report.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${element('title', report.title)}
<style>${STYLE}</style>
</head>
<body>
${element('h1', report.title)}
${element('p', report.time)}
${report.tag ? element('p', report.tag) : ''}
<section>
${element('b', `${words.total}: ${report.total} – ${band.label}`)}
${untestableFlag ? element('span', `(${untestableFlag})`) : ''}
${element('p', band.guidance)}
${disabling ? passage(disabling.title, [...disabling.findings, disabling.test]) : ''}
</section>
<table>${items.map(itemRow).join('\n')}</table>
${passage(words.result.notes, report.notes)}
<footer>${element('p', report.disclaimer)}${element('p', report.contentVersion)}</footer>
</body>
</html>`;
}
