import { useTranslation } from 'react-i18next';

import { Select } from '../form';
import { formatPackageContents } from './packageText';

/** Chooses one of `packages`. `onChange` receives its id, or null for none. */
export function PackageField({ packages, value, onChange }) {
  const { t } = useTranslation();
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
      onChange={onChange}
    />
  );
}
