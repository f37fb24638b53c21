import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EnquiryCard } from '../../components/enquiries/EnquiryCard';
import {
  ChipGroup,
  EmptyState,
  FloatingButton,
  IconButton,
  List,
  NoResultsState,
  Screen,
} from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { ENQUIRY_STAGES } from '../../lib/domain/enquiries';
import { selectEnquiries, selectStageCounts } from '../../store/enquiries';
import { usePermissions, useRecords } from '../../store/hooks';

/** The enquiries of the chosen venues by stage, overdue follow-ups first. */
export function EnquiriesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { venueIds } = useVenueSelection();
  const records = useRecords();
  const stage = route.params?.stage ?? 'open';
  const enquiries = useMemo(
    () => selectEnquiries(records, { venueIds, stage }),
    [records, venueIds, stage],
  );
  const counts = selectStageCounts(records, venueIds);
  const hasEnquiries = counts.open + counts.won + counts.lost > 0;
  const openForm = can('enquiry.write') ? () => navigation.navigate('EnquiryForm') : undefined;
  const stageOptions = ['open', ...ENQUIRY_STAGES].map((value) => ({
    value,
    label: `${t(`enquiries.stages.${value}`)} ${counts[value]}`,
  }));

  return (
    <Screen
      title={t('common.tabs.Enquiries')}
      scroll={false}
      picker={<VenuePicker />}
      actions={
        <IconButton
          icon="magnify"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
      toolbar={
        hasEnquiries && (
          <ChipGroup
            scroll
            options={stageOptions}
            value={stage}
            onChange={(value) => navigation.setParams({ stage: value })}
          />
        )
      }
      floatingButton={
        hasEnquiries && openForm && <FloatingButton label={t('enquiries.add')} onPress={openForm} />
      }
    >
      <List
        key={stage}
        data={enquiries}
        renderItem={({ item }) => <EnquiryCard enquiry={item} />}
        empty={
          hasEnquiries ? (
            <NoResultsState
              icon="phone-check-outline"
              title={t('enquiries.emptyStageTitle')}
              message={t('enquiries.emptyStageMessage')}
            />
          ) : (
            <EmptyState
              icon="phone-in-talk-outline"
              title={t('enquiries.emptyTitle')}
              message={openForm && t('enquiries.emptyMessage')}
              actionLabel={t('enquiries.add')}
              onAction={openForm}
            />
          )
        }
      />
    </Screen>
  );
}
