import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlateSplit, listPlateCounts } from '../../lib/documents/sheetContent';
import { calculateKitchenQuantities, formatCourse } from '../../lib/domain/catering';
import { VegMark } from '../catering/VegMark';
import { Columns, ListCard, ListRow, Notice, SectionHeader, StatTile } from '../ui';
import { EventHeading } from './EventHeading';

const COUNT_TONES = { plates: 'primary', vegPlates: 'success', nonVegPlates: 'danger' };

/** What to cook for `events`, each of which has a catering order. */
export function KitchenSheet({ events }) {
  const { t } = useTranslation();
  const quantities = calculateKitchenQuantities(events);
  return (
    <>
      {events.map((event) => {
        const { id, preferences, kitchenNotes } = event.order;
        return (
          <Fragment key={id}>
            <EventHeading
              event={event}
              summary={events.length > 1 && formatPlateSplit(t, event.order)}
            />
            {preferences || kitchenNotes ? (
              <Notice tone="warning" title={preferences} message={kitchenNotes} />
            ) : null}
          </Fragment>
        );
      })}
      <Columns gap="sm" minWidth={84}>
        {listPlateCounts(t, quantities).map(({ key, label, value }) => (
          <StatTile key={key} tone={COUNT_TONES[key]} label={label} value={value} />
        ))}
      </Columns>
      {quantities.courses.map(({ category, dishes }) => (
        <Fragment key={category}>
          <SectionHeader title={formatCourse(t, category)} />
          <ListCard>
            {dishes.map(({ menuItem, portions }) => (
              <ListRow
                key={menuItem.id}
                leading={<VegMark isVeg={menuItem.veg} />}
                title={menuItem.name}
                value={t('sheets.portions', { count: portions })}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
