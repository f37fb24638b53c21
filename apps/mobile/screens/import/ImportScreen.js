import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '../../components/form';
import { ImportPreview } from '../../components/import/ImportPreview';
import { ImportProgress } from '../../components/import/ImportProgress';
import { useWorkbookSharing } from '../../components/sharing/useWorkbookSharing';
import { Button, EmptyState, Notice, NotPermittedState, Screen } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { getErrorKey } from '../../lib/api/errors';
import { IMPORT_PERMISSIONS } from '../../lib/domain/imports';
import { usePermissions } from '../../store/hooks';
import { useBookingImport } from './useBookingImport';

const SIZE_ERROR_CODES = ['file_too_large', 'limit_exceeded'];

/** Imports bookings from a spreadsheet. Nothing is written until the preview is confirmed. */
export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { venue, venues } = useVenueSelection({ allowAll: false });
  const [venueId, setVenueId] = useState(venue?.id);
  const { draft, progress, error, isRunning, pickFile, setFields, importRows } =
    useBookingImport(venueId);
  const template = useWorkbookSharing('Toran-bookings.xlsx', (api) =>
    api.imports.downloadImportTemplate(),
  );
  const title = t('import.title');
  const { ready: readyCount = 0 } = countBy(draft?.rows, 'status');
  const notice = error && (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={SIZE_ERROR_CODES.includes(error.code) ? t('import.tooLarge') : t(getErrorKey(error))}
      message={progress && t('import.interrupted')}
    />
  );

  if (!IMPORT_PERMISSIONS.every(can)) {
    return (
      <Screen title={title}>
        <NotPermittedState />
      </Screen>
    );
  }
  if (progress) {
    const footer = progress.isDone ? (
      <Button
        label={t('import.seeBookings')}
        onPress={() => navigation.replace('Bookings', { filter: 'all' })}
      />
    ) : (
      error && <Button label={t('common.retry')} onPress={importRows} />
    );
    return (
      <Screen title={title} footer={footer}>
        {notice}
        <ImportProgress progress={progress} isStopped={Boolean(error)} />
      </Screen>
    );
  }
  if (draft) {
    return (
      <Screen
        title={title}
        scroll={false}
        footer={
          <Button
            label={t('import.submit', { count: readyCount })}
            disabled={readyCount === 0}
            loading={isRunning}
            onPress={importRows}
          />
        }
      >
        <ImportPreview
          draft={draft}
          notice={notice}
          onPickFile={pickFile}
          onSetFields={setFields}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="file-upload-outline"
          label={t('import.chooseFile')}
          loading={isRunning}
          onPress={pickFile}
        />
      }
    >
      {notice}
      {venues.length > 1 && (
        <Select
          label={t('common.venue')}
          hint={t('import.venueHint')}
          options={venues.map(({ id, name }) => ({ value: id, label: name }))}
          value={venueId}
          onChange={setVenueId}
        />
      )}
      <EmptyState
        icon="file-excel-outline"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      >
        <Button
          variant="text"
          icon="download-outline"
          label={t('import.template')}
          loading={template.isRunning}
          onPress={template.run}
        />
      </EmptyState>
    </Screen>
  );
}
