import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

const LEADING_ICONS = { back: 'arrow-left', close: 'close' };

/**
 * A screen's title bar. `leading` is `back`, `close` or `none`. `picker` stands beside the title,
 * or under it in a narrow window.
 */
export function ScreenHeader({ title, subtitle, leading, onBack, picker, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const hasLeadingButton = leading !== 'none';
  return (
    <View style={[styles.header, !hasLeadingButton && styles.leftInset]}>
      {hasLeadingButton && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={leading === 'close' ? t('common.close') : t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={[styles.titles, !actions && styles.rightInset]}>
        {title ? (
          <Text
            role="heading"
            variant={isNarrow ? 'section' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {isNarrow && picker}
      </View>
      {!isNarrow && picker}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  leftInset: { paddingLeft: spacing.md },
  rightInset: { paddingRight: spacing.md },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
