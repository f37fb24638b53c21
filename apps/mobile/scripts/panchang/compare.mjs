// Compares the bundled dates with a published list: a CSV file with a `date` column for wedding
// dates, or with `date` and `name` columns for festivals.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import groupBy from 'lodash/groupBy.js';

const referencePath = process.argv[2];
if (!referencePath) throw new Error('Usage: node scripts/panchang/compare.mjs <reference.csv>');

const reference = parse(readFileSync(referencePath), { columns: true, bom: true });
const bundled = JSON.parse(
  readFileSync(new URL('../../assets/auspicious-dates.json', import.meta.url)),
);
const getYear = ({ date }) => date.slice(0, 4);
const formatRatio = (count, total) => `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;

function compareWeddingDates() {
  const years = new Set(reference.map(getYear));
  const expectedDates = reference.map(({ date }) => date);
  const actualDates = bundled
    .filter((record) => record.kind === 'muhurtam' && years.has(getYear(record)))
    .map(({ date }) => date);
  const matchCount = actualDates.filter((date) => expectedDates.includes(date)).length;
  console.log('Precision', formatRatio(matchCount, actualDates.length));
  console.log('Recall', formatRatio(matchCount, expectedDates.length));
  console.log(
    'Only bundled',
    actualDates.filter((date) => !expectedDates.includes(date)),
  );
  console.log(
    'Only published',
    expectedDates.filter((date) => !actualDates.includes(date)),
  );
}

function compareFestivals() {
  const groupDates = (records) => groupBy(records, (record) => `${record.name} ${getYear(record)}`);
  const actualGroups = groupDates(bundled);
  const differences = reference.flatMap((row) => {
    const actualDates = actualGroups[`${row.name} ${getYear(row)}`]?.map(({ date }) => date) ?? [];
    return actualDates.includes(row.date)
      ? []
      : [`${row.name}: published ${row.date}, bundled ${actualDates[0]}`];
  });
  console.log('Agreement', formatRatio(reference.length - differences.length, reference.length));
  console.log(differences.join('\n'));
}

if ('name' in reference[0]) compareFestivals();
else compareWeddingDates();
