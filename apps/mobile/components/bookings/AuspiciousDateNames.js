import { useTranslation } from 'react-i18next';

import { selectAuspiciousDates } from '../../store/auspiciousDates';
import { useRecords } from '../../store/hooks';
import { Pill, Row } from '../ui';

export const AUSPICIOUS_ICONS = { muhurtam: 'star-four-points', festival: 'flag-variant' };

/** Translates a bundled date's name, and returns the owner's own name unchanged. */
export function formatAuspiciousName(t, { key, name, isExpected }) {
  const translatedName = key ? t(`festivals.${key}`) : name;
  return isExpected ? t('calendar.expectedDate', { name: translatedName }) : translatedName;
}

/** Names the muhurat and festivals of `date` at a venue, or at any of `venues`. */
export function AuspiciousDateNames({ date, venueId, venues }) {
  const { t } = useTranslation();
  const records = useRecords();
  // The venue of a wedding's function is absent when it is not one of the member's.
  const knownVenues = venues ?? [records.get('venue', venueId)].filter(Boolean);
  const entries = date ? selectAuspiciousDates(records, knownVenues, date) : [];
  if (entries.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {entries.map((entry) => (
        <Pill
          key={entry.name}
          tone="auspicious"
          icon={AUSPICIOUS_ICONS[entry.kind]}
          label={formatAuspiciousName(t, entry)}
        />
      ))}
    </Row>
  );
}
