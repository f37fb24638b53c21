import { useTranslation } from 'react-i18next';

import { AUSPICIOUS_ICONS } from '../../components/bookings/AuspiciousDateNames';
import { Field, InputField } from '../../components/form';
import { Chip, ChipGroup, ChipRow, SectionHeader } from '../../components/ui';
import { formatShortMonthName } from '../../lib/domain/dateFormat';
import { addMonths, getMonthKey, splitDate } from '../../lib/domain/dates';
import { useToday } from '../../store/hooks';

const MONTH_COUNT = 24;

/** What the caller asks for. `onChange` receives the changed criteria. */
export function DateCriteriaFields({ criteria, resultCount, onChange }) {
  const { t } = useTranslation();
  const currentMonthKey = getMonthKey(useToday());
  const monthOptions = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const value = addMonths(currentMonthKey, index);
    const month = formatShortMonthName(t, value);
    return { value, label: t('dates.month', { month, year: splitDate(value).year }) };
  });

  return (
    <>
      <Field label={t('dateFinder.months')}>
        <ChipGroup
          multiple
          scroll
          options={monthOptions}
          value={criteria.monthKeys}
          onChange={(monthKeys) => onChange({ monthKeys })}
        />
      </Field>
      <InputField
        optional
        label={t('bookings.form.guests')}
        inputMode="numeric"
        maxLength={6}
        value={String(criteria.guests ?? '')}
        onChangeText={(text) => onChange({ guests: Number(text.replace(/\D/g, '')) || null })}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          tone="auspicious"
          icon={AUSPICIOUS_ICONS.muhurtam}
          label={t('dateFinder.muhuratOnly')}
          selected={criteria.isMuhuratOnly}
          onPress={() => onChange({ isMuhuratOnly: !criteria.isMuhuratOnly })}
        />
        <Chip
          role="checkbox"
          icon="calendar-weekend-outline"
          label={t('dateFinder.weekendsOnly')}
          selected={criteria.isWeekendOnly}
          onPress={() => onChange({ isWeekendOnly: !criteria.isWeekendOnly })}
        />
      </ChipRow>
      {resultCount > 0 && <SectionHeader title={t('dateFinder.results', { count: resultCount })} />}
    </>
  );
}
