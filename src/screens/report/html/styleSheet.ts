import { LIGHT_PALETTE } from '../../../theme';

const { card, textStrong, textQuiet, hairline } = LIGHT_PALETTE;

/** Lines and bars are borders, because browsers omit backgrounds when they print. */
export const REPORT_STYLE_SHEET = `
@page { margin: 14mm 15mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${textQuiet}; } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 728px; margin: auto; padding: 24px; background: ${card}; color: ${textStrong}; font: 13px/1.35 -apple-system, "Segoe UI", Roboto, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
header { padding-bottom: 8px; border-bottom: 2px solid; }
h1 { font-size: 24px; letter-spacing: -0.4px; }
h2 { margin-bottom: 4px; font-size: 16px; break-after: avoid; }
h2 small { margin-left: 8px; }
small, dt, footer { color: ${textQuiet}; font-size: 11px; font-weight: 400; }
footer { margin-top: 12px; }
section { padding: 12px 0; }
.parameter { border-bottom: 1px solid ${hairline}; break-inside: avoid; }
svg { display: block; width: 100%; stroke-linecap: round; stroke-linejoin: round; }
dl { display: flex; flex-wrap: wrap; gap: 4px 0; margin-top: 6px; }
dl div { min-width: 16.66%; padding-right: 12px; }
dd { font-size: 15px; font-weight: 700; }
dd small { margin-left: 6px; }
.day-parts div { min-width: 33.33%; }
.share { display: grid; grid-template-columns: 1fr 4fr 1fr; gap: 12px; align-items: center; padding: 2px 0; }
.bar { border-top: 10px solid; }
.table { margin-bottom: 12px; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-size: 12px; }
tr { break-inside: avoid; }
th, td { padding: 3px 8px; border-bottom: 1px solid ${hairline}; text-align: left; vertical-align: top; }
th { max-width: 9em; overflow-wrap: break-word; border-bottom-color: ${textStrong}; vertical-align: bottom; }
tr > :first-child { padding-left: 0; }
.date { width: 1%; white-space: nowrap; }
.number { text-align: right; }
th.number { width: 7em; }
td.number { white-space: nowrap; }
.text { min-width: 7em; padding-left: 20px; white-space: pre-wrap; }
@media print { body { max-width: none; padding: 0; } .table { overflow: visible; } }
`;
