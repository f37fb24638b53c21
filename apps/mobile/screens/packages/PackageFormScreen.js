import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField, useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import { leaveRemovedForm } from '../../components/form/leaveRemovedForm';
import { CatalogRemovalButtons } from '../../components/catalog/CatalogRemovalButtons';
import { ComponentsField, componentsSchema } from '../../components/packages/ComponentsField';
import { formatPackagePrice } from '../../components/packages/packageText';
import { Button, Card, NotFoundState, Screen, Stat, Text } from '../../components/ui';
import { toComponent } from '../../lib/domain/packages';
import { nameSchema } from '../../lib/i18n/validation';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { useActions, useRecords } from '../../store/hooks';

const schema = z.object({ name: nameSchema, components: componentsSchema });

/** Creates or edits a package. */
export function PackageFormScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { venueId, packageId } = route.params;
  const [record] = useState(() => records.get('package', packageId));
  const venue = records.get('venue', packageId ? record?.venueId : venueId);
  if (venue) return <PackageForm venue={venue} record={record} />;
  return (
    <Screen title={t('packages.package')}>
      <NotFoundState />
    </Screen>
  );
}

function PackageForm({ venue, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveMutation, createId } = useActions();
  const form = useAppForm({
    schema,
    defaultValues: { name: record?.name ?? '', components: record?.components ?? [] },
  });
  const { control } = form;
  const components = useWatch({ control, name: 'components' });
  useDiscardGuard(form);

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const fields = { name: values.name, components: values.components.map(toComponent) };
    await saveMutation([
      record
        ? buildUpdate('package', record, fields)
        : buildCreate('package', createId(), { ...fields, venueId: venue.id }),
    ]);
    navigation.goBack();
  });

  return (
    <Screen
      title={record ? t('packages.editTitle') : t('packages.add')}
      leading="close"
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      <TextField control={control} name="name" label={t('packages.name')} autoFocus={!record} />
      <ComponentsField
        control={control}
        name="components"
        venue={venue}
        emptyText={t('packages.emptyItems')}
      />
      {components.length > 0 && (
        <Card tone="primary">
          <Stat
            label={venue.chargesGst ? t('packages.price') : t('items.price')}
            value={formatPackagePrice(t, components)}
            color="primary"
            labelColor="primary"
          />
        </Card>
      )}
      {record && (
        <>
          <Text variant="caption">{t('packages.editHint')}</Text>
          <CatalogRemovalButtons
            entity="package"
            record={record}
            name={record.name}
            onDone={() => leaveRemovedForm(form, navigation)}
          />
        </>
      )}
    </Screen>
  );
}
