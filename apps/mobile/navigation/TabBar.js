import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { radii, spacing, useTheme } from '../theme';
import { TAB_ICONS } from './routes';

/** The bottom bar, with a pill behind the current tab's icon. Five labels leave no room to scale. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View
      testID="tab-bar"
      role="tablist"
      style={[styles.bar, surface, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, routeIndex) => {
        const isFocused = routeIndex === state.index;
        const color = isFocused ? 'primary' : 'secondaryText';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              // Android loses the radius of a flattened view that gains a background.
              collapsable={false}
              style={[styles.pill, isFocused && { backgroundColor: tones.primary.background }]}
            >
              <Icon
                name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
                size={24}
                color={color}
              />
            </View>
            <Text
              variant="small"
              color={color}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 1,
  },
  pill: { width: 48, alignItems: 'center', paddingVertical: 3, borderRadius: radii.pill },
});
