import { i18n } from '../../../i18n';
import { getReadableColor, LIGHT_PALETTE } from '../../../theme';
import type { Figure, ReportContent, SectionContent, Share, TableContent } from '../reportContent';
import { renderChart } from './chartMarkup';
import { createMarkup, type Markup } from './markup';
import { REPORT_STYLE_SHEET } from './styleSheet';

const HEAD_ELEMENTS: Markup = {
  html: `<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>${REPORT_STYLE_SHEET}</style>`,
};

function renderFigures(className: string, figures: readonly Figure[]): Markup | null {
  const items = figures.map(({ label, value, caption }) =>
    createMarkup('div', {}, [
      createMarkup('dt', {}, label),
      createMarkup('dd', {}, [value, caption ? createMarkup('small', {}, caption) : null]),
    ]),
  );
  return items.length === 0 ? null : createMarkup('dl', { class: className }, items);
}

function renderShare({ label, value, ratio }: Share, color: string): Markup {
  const barStyle = `width: ${ratio * 100}%; color: ${getReadableColor(color, LIGHT_PALETTE)}`;
  return createMarkup('div', { class: 'share' }, [
    createMarkup('span', {}, label),
    createMarkup('span', { class: 'bar', style: barStyle }),
    createMarkup('span', {}, value),
  ]);
}

function renderSection(section: SectionContent): Markup {
  return createMarkup('section', { class: 'parameter' }, [
    createMarkup('h2', {}, [section.title, createMarkup('small', {}, section.caption)]),
    section.chart && renderChart(section.chart),
    ...section.shares.map(share => renderShare(share, section.color)),
    renderFigures('statistics', section.statistics),
    renderFigures('day-parts', section.dayParts),
  ]);
}

function renderTable({ columns, rows }: TableContent): Markup {
  const headerCells = columns.map(({ title, kind }) =>
    createMarkup('th', { class: kind, scope: 'col' }, title),
  );
  const bodyRows = rows.map(row =>
    createMarkup(
      'tr',
      {},
      row.map((text, index) => createMarkup('td', { class: columns[index]?.kind }, text)),
    ),
  );
  return createMarkup(
    'div',
    { class: 'table' },
    createMarkup('table', {}, [
      createMarkup('thead', {}, createMarkup('tr', {}, headerCells)),
      createMarkup('tbody', {}, bodyRows),
    ]),
  );
}

/** A complete document that has no script and loads nothing. */
export function renderReportHtml({
  title,
  subtitle,
  sections,
  tables,
  footer,
}: ReportContent): string {
  const tableSection = createMarkup('section', {}, [
    createMarkup('h2', {}, i18n.t('report.document.tableTitle')),
    ...tables.map(renderTable),
  ]);
  const root = createMarkup('html', { lang: i18n.language }, [
    createMarkup('head', {}, [HEAD_ELEMENTS, createMarkup('title', {}, title)]),
    createMarkup('body', {}, [
      createMarkup('header', {}, [createMarkup('h1', {}, title), createMarkup('p', {}, subtitle)]),
      createMarkup('main', {}, [
        ...sections.map(renderSection),
        tables.length > 0 ? tableSection : null,
      ]),
      createMarkup('footer', {}, footer),
    ]),
  ]);
  return `<!doctype html>\n${root.html}\n`;
}
