import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Chip, Icon, OptionPicker, Text, Touchable, useIsNarrow } from '../ui';
import { useVenueSelection } from './useVenueSelection';

/** Shows and changes the chosen venue, as a `Screen`'s `picker` or as the title of a `hero`. */
export function VenuePicker({ allowAll = true, variant = 'chip' }) {
  const { t } = useTranslation();
  const { venue, venueId, venues, selectVenue } = useVenueSelection({ allowAll });
  const [isOpen, setIsOpen] = useState(false);
  const name = venue?.name ?? t('venues.all');
  const hasChoice = venues.length > 1;
  const Trigger = variant === 'hero' ? HeroTrigger : ChipTrigger;

  const options = venues.map(({ id, name: label, type }) => ({
    value: id,
    label,
    description: t(`venues.types.${type}`),
    icon: 'office-building-outline',
  }));
  const allOption = { value: null, label: t('venues.all'), icon: 'domain' };

  return (
    <>
      <Trigger
        name={name}
        aria-label={t('venues.pickerLabel', { name })}
        onPress={hasChoice ? () => setIsOpen(true) : undefined}
      />
      <OptionPicker
        visible={isOpen}
        title={t('common.venue')}
        options={allowAll ? [allOption, ...options] : options}
        value={venueId}
        onSelect={selectVenue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function ChipTrigger({ name, ...buttonProps }) {
  const isNarrow = useIsNarrow();
  if (!buttonProps.onPress) return null;
  if (isNarrow) {
    return (
      <Touchable {...buttonProps} style={[styles.title, styles.subtitle]}>
        <Text variant="label" color="primary" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color="primary" />
      </Touchable>
    );
  }
  return (
    <View style={styles.chip}>
      <Chip label={name} trailingIcon="chevron-down" numberOfLines={1} {...buttonProps} />
    </View>
  );
}

function HeroTrigger({ name, ...buttonProps }) {
  const titleVariant = useIsNarrow() ? 'section' : 'title';
  const title = (
    <Text variant={titleVariant} color="onHero" numberOfLines={2} style={styles.name}>
      {name}
    </Text>
  );
  if (!buttonProps.onPress) return title;
  return (
    <Touchable {...buttonProps} style={styles.title}>
      {title}
      <Icon name="chevron-down" color="onHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // In a narrow header the chip gives up its width before the title does.
  chip: { flexShrink: 10_000, minWidth: 84, maxWidth: 180, marginRight: spacing.md },
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -10,
    paddingVertical: 10,
  },
  subtitle: { flexShrink: 1, marginVertical: -12, marginRight: spacing.sm },
  name: { flexShrink: 1 },
});
