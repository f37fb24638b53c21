import { printColors as colors } from '../../theme/printColors';
import { html } from './html';

/**
 * The style sheet of every document. It uses system fonts, which cover Indian scripts offline, and
 * names them because a fallback font loses the weight. `--footer` is a string for each page's foot.
 */
export const STYLES = html`<style>
  @page {
    size: A4;
    margin: 12mm 12mm 14mm;
    @bottom-left {
      content: var(--footer);
      color: ${colors.secondaryText};
      font: 8pt sans-serif;
    }
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: ${colors.secondaryText};
      font: 8pt sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      'Noto Sans',
      'Noto Sans Devanagari',
      'Noto Sans Bengali',
      'Noto Sans Gujarati',
      'Noto Sans Tamil',
      'Noto Sans Telugu',
      'Noto Sans Kannada',
      sans-serif;
    overflow-wrap: break-word;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1 {
    color: ${colors.heading};
    font-size: 17pt;
    line-height: 1.25;
  }
  h2 {
    color: ${colors.primary};
    font-size: 14pt;
  }
  h3 {
    margin-bottom: 3pt;
    color: ${colors.secondaryText};
    font-size: 7.5pt;
    letter-spacing: 0.04em;
    text-transform: uppercase;
    break-after: avoid;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 18pt;
    padding: 12pt 0;
    border-top: 5pt solid ${colors.primary};
    border-bottom: 1.5pt solid ${colors.accent};
  }
  header > div {
    min-width: 0;
  }
  header > div:last-child {
    flex: none;
    max-width: 45%;
    text-align: right;
  }
  section {
    margin-top: 12pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4.5pt 6pt;
    text-align: left;
    vertical-align: top;
  }
  thead th {
    background: ${colors.primaryContainer};
    color: ${colors.heading};
    font-size: 8pt;
  }
  tbody td {
    border-bottom: 0.5pt solid ${colors.outline};
    overflow-wrap: anywhere;
  }
  .dense {
    font-size: 8.5pt;
  }
  .dense th,
  .dense td {
    padding: 4.5pt 4pt;
  }
  .group {
    break-after: avoid;
  }
  .group th {
    background: ${colors.background};
    color: ${colors.heading};
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .muted {
    color: ${colors.secondaryText};
  }
  .small {
    font-size: 8pt;
  }
  .large {
    color: ${colors.heading};
    font-size: 22pt;
    font-weight: bold;
  }
  .multiline {
    white-space: pre-line;
  }
  .notice {
    padding: 7pt 10pt;
    border-radius: 5pt;
    background: ${colors.warningContainer};
    color: ${colors.warning};
    font-weight: bold;
    break-inside: avoid;
  }
  .panel {
    padding: 9pt 10pt;
    border-radius: 5pt;
    background: ${colors.background};
    break-inside: avoid;
  }
  .columns {
    display: flex;
    gap: 18pt;
    break-inside: avoid;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .columns section:first-child {
    margin-top: 0;
  }
  .summary td {
    padding: 2.5pt 6pt;
    border: 0;
  }
  .summary .total td {
    padding: 6pt;
    background: ${colors.primaryContainer};
    color: ${colors.heading};
    font-size: 11.5pt;
    font-weight: bold;
  }
  .summary .strong td {
    font-weight: bold;
  }
  .upi {
    display: flex;
    align-items: center;
    gap: 10pt;
  }
  .upi svg {
    flex: none;
    width: 30mm;
    height: 30mm;
  }
  .upi div {
    min-width: 0;
  }
  .signatory {
    margin-left: auto;
    width: 45%;
    text-align: right;
    break-inside: avoid;
  }
  .signatory p:last-child {
    margin-top: 30pt;
    padding-top: 3pt;
    border-top: 0.5pt solid ${colors.outline};
  }
</style>`;
