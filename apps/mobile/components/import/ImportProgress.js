import { useTranslation } from 'react-i18next';

import { groupDigits } from '../../lib/domain/money';
import { Card, EmptyState, ProgressBar, Text } from '../ui';

/** How far an import has come, and then its result. `isStopped` follows a failed batch. */
export function ImportProgress({ progress, isStopped }) {
  const { t } = useTranslation();
  const { importedCount, skippedCount, totalCount, isDone } = progress;
  if (isDone) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={t('import.doneTitle', { count: importedCount })}
        message={
          skippedCount > 0 ? t('import.skipped', { count: skippedCount }) : t('import.doneMessage')
        }
      />
    );
  }
  const label = t('import.progress', {
    done: groupDigits(importedCount),
    total: groupDigits(totalCount),
  });
  return (
    <Card>
      <Text variant="section" aria-live="polite">
        {label}
      </Text>
      <ProgressBar progress={importedCount / totalCount} label={label} />
      {!isStopped && <Text variant="caption">{t('import.keepOpen')}</Text>}
    </Card>
  );
}
