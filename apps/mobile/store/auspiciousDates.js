import uniqBy from 'lodash/uniqBy';

import { isMuhuratDate, listAuspiciousDates } from '../lib/domain/auspiciousDates';
import { listMonthDates } from '../lib/domain/dates';
import { getState } from '../lib/domain/states';
import { buildCreate, buildDelete } from '../lib/sync/changes';

const getRegion = (venue) => venue.festivalRegion ?? getState(venue.stateCode).region;

const selectOverrides = (records, date) => records.listBy('auspiciousDate', 'date', date);

/** Reports whether `date` is a wedding muhurat, after the owner's additions and hidden dates. */
export function selectIsMuhurat(records, date) {
  return isMuhuratDate(date, { overrides: selectOverrides(records, date) });
}

/** Returns the muhurat and festivals of `date` in the regions of `venues`, each name once. */
export function selectAuspiciousDates(records, venues, date) {
  const overrides = selectOverrides(records, date);
  const regions = [...new Set(venues.map(getRegion))];
  const entries = regions.flatMap((region) => listAuspiciousDates(date, { region, overrides }));
  return entries.length > 1 ? uniqBy(entries, 'name') : entries;
}

/** Returns a month's shown dates, with the owner's hidden ones (`isHidden`) in their positions. */
export function selectMonthAuspiciousDates(records, venues, monthKey) {
  return listMonthDates(monthKey).flatMap((date) => {
    const hiddenEntries = selectOverrides(records, date).filter(({ isHidden }) => isHidden);
    const bundledEntries = venues.flatMap((venue) =>
      listAuspiciousDates(date, { region: getRegion(venue) }),
    );
    return [
      ...selectAuspiciousDates(records, venues, date),
      ...uniqBy(hiddenEntries, 'name').map((entry) => ({
        ...bundledEntries.find(({ name }) => name === entry.name),
        ...entry,
      })),
    ];
  });
}

/** Builds the changes that hide a bundled entry, show a hidden one or remove an added one. */
export function buildAuspiciousToggleChanges(records, entry, createId) {
  const { date, name, kind } = entry;
  if (!entry.id) {
    return [buildCreate('auspiciousDate', createId(), { date, name, kind, isHidden: true })];
  }
  // Two phones may each have saved the same override.
  return selectOverrides(records, date)
    .filter((override) => override.name === name && override.isHidden === entry.isHidden)
    .map((override) => buildDelete('auspiciousDate', override.id));
}
