import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPlateSplit, listPlateCounts } from '../../lib/documents/sheetContent';
import { calculateKitchenQuantities, formatCourse } from '../../lib/domain/catering';
import { groupDigits } from '../../lib/domain/money';
import { spacing } from '../../theme';
import { VegMark } from '../catering/VegMark';
import { Card, ListCard, ListRow, Notice, Row, SectionHeader, Text } from '../ui';
import { EventHeading } from './EventHeading';

const COUNT_TONES = { plates: 'primary', vegPlates: 'success', nonVegPlates: 'danger' };

/** What to cook for `events`, each of which has a catering order. */
export function KitchenSheet({ events }) {
  const { t } = useTranslation();
  const quantities = calculateKitchenQuantities(events);
  return (
    <>
      {events.map((event) => (
        <MealCard key={event.order.id} event={event} showsPlates={events.length > 1} />
      ))}
      <Row wrap align="stretch">
        {listPlateCounts(t, quantities).map(({ key, label, value }) => (
          <CountTile key={key} tone={COUNT_TONES[key]} label={label} value={value} />
        ))}
      </Row>
      {quantities.courses.length === 0 && (
        <Text color="secondaryText">{t('catering.noDishes')}</Text>
      )}
      {quantities.courses.map(({ category, dishes }) => (
        <Fragment key={category}>
          <SectionHeader title={formatCourse(t, category)} />
          <ListCard>
            {dishes.map(({ menuItem, portions }) => (
              <ListRow
                key={menuItem.id}
                leading={<VegMark isVeg={menuItem.veg} />}
                title={menuItem.name}
                value={t('sheets.portions', { count: portions, portions: groupDigits(portions) })}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

function MealCard({ event, showsPlates }) {
  const { t } = useTranslation();
  const { preferences, kitchenNotes } = event.order;
  return (
    <Card style={styles.meal}>
      <EventHeading event={event} summary={showsPlates && formatPlateSplit(t, event.order)} />
      {preferences || kitchenNotes ? (
        <View style={styles.notes}>
          <Notice tone="warning" title={preferences} message={kitchenNotes} />
        </View>
      ) : null}
    </Card>
  );
}

/** The tiles are equally wide until a label or count needs more, and wrap when they do not fit. */
function CountTile({ tone, label, value }) {
  return (
    <Card accessible tone={tone} style={styles.tile}>
      <View style={styles.count}>
        <Text variant="display" color={tone}>
          {value}
        </Text>
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  meal: { gap: 0, paddingVertical: spacing.xs },
  notes: { paddingBottom: spacing.md },
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  count: { minWidth: 68, alignItems: 'center', gap: 2 },
});
