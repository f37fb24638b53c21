import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AUSPICIOUS_ICONS,
  formatAuspiciousName,
} from '../../components/bookings/AuspiciousDateNames';
import { joinFacts } from '../../components/bookings/bookingText';
import { useAsyncAction } from '../../components/form';
import {
  Button,
  EmptyState,
  FloatingButton,
  Icon,
  List,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import { formatDate, formatWeekday } from '../../lib/domain/dateFormat';
import { getMonthKey } from '../../lib/domain/dates';
import {
  buildAuspiciousToggleChanges,
  selectMonthAuspiciousDates,
} from '../../store/auspiciousDates';
import {
  useActions,
  usePermissions,
  usePermittedVenues,
  useRecords,
  useToday,
} from '../../store/hooks';
import { AuspiciousDateSheet } from './AuspiciousDateSheet';
import { MonthSwitcher } from './MonthSwitcher';

/** A month's muhurats and festivals, which a member with `settings.write` adds to and hides. */
export function AuspiciousDatesScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const venues = usePermittedVenues();
  const today = useToday();
  const canEdit = usePermissions().can('settings.write');
  const [monthKey, setMonthKey] = useState(route.params.monthKey ?? getMonthKey(today));
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <FloatingButton label={t('calendar.auspicious.add')} onPress={() => setIsAdding(true)} />
  );

  return (
    <Screen
      scroll={false}
      title={t('calendar.auspicious.title')}
      toolbar={<MonthSwitcher monthKey={monthKey} onChange={setMonthKey} />}
      floatingButton={canEdit && addButton}
    >
      <List
        grouped
        data={selectMonthAuspiciousDates(records, venues, monthKey)}
        keyExtractor={({ id, date, name }) => id ?? `${date} ${name}`}
        renderItem={({ item }) => <AuspiciousDateRow entry={item} canEdit={canEdit} />}
        header={<Text variant="caption">{t('calendar.auspicious.tradition')}</Text>}
        footer={
          <Notice
            tone="auspicious"
            icon={AUSPICIOUS_ICONS.muhurtam}
            message={t('calendar.auspicious.traditionHint')}
          />
        }
        empty={
          <EmptyState
            compact
            icon="calendar-blank-outline"
            title={t('calendar.auspicious.empty')}
          />
        }
      />
      {isAdding && (
        <AuspiciousDateSheet
          initialDate={`${monthKey}-01`}
          onSaved={(date) => setMonthKey(getMonthKey(date))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

function getToggleAction({ id, isHidden }) {
  if (isHidden) return 'show';
  return id ? 'remove' : 'hide';
}

function AuspiciousDateRow({ entry, canEdit }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { saveMutation, createId } = useActions();
  const toggle = useAsyncAction(() =>
    saveMutation(buildAuspiciousToggleChanges(records, entry, createId)),
  );
  const origin = entry.isHidden ? t('calendar.auspicious.hidden') : t('calendar.auspicious.added');
  const tone = entry.isHidden ? 'neutral' : 'auspicious';
  const name = formatAuspiciousName(t, entry);
  // A bundled muhurat already says so in its name.
  const ownMuhuratLabel = !entry.key && t('calendar.muhurat');
  const kindLabel = entry.kind === 'festival' ? t('calendar.festival') : ownMuhuratLabel;
  const actionLabel = t(`calendar.auspicious.actions.${getToggleAction(entry)}`);
  return (
    <ListRow
      date={entry.date}
      tone={tone}
      title={name}
      subtitle={joinFacts([formatWeekday(t, entry.date), kindLabel, entry.id && origin])}
      trailing={
        canEdit ? (
          <Button
            compact
            variant="text"
            label={actionLabel}
            aria-label={[actionLabel, name, formatDate(t, entry.date)].join(', ')}
            onPress={toggle.run}
          />
        ) : (
          <Icon name={AUSPICIOUS_ICONS[entry.kind]} size={18} color={tone} />
        )
      }
    />
  );
}
