import { useTranslation } from 'react-i18next';

import { selectPackages } from '../../store/catalog';
import { useRecords } from '../../store/hooks';
import { Select } from '../form';
import { formatPackageContents } from './packageText';

/** Chooses one of a venue's packages. `onChange` receives the package, or null for none. */
export function PackageField({ venueId, value, onChange }) {
  const { t } = useTranslation();
  const records = useRecords();
  const packages = selectPackages(records, venueId).filter(
    ({ id, archived }) => !archived || id === value,
  );
  if (packages.length === 0) return null;

  const options = packages.map(({ id, name, components }) => ({
    value: id,
    label: name,
    description: formatPackageContents(t, components),
  }));
  return (
    <Select
      label={t('packages.package')}
      options={[{ value: null, label: t('common.none') }, ...options]}
      value={value ?? null}
      onChange={(packageId) => onChange(records.get('package', packageId) ?? null)}
    />
  );
}
