import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { textStyles } from '../../theme';
import { useColor } from './useColor';

const HEADING_VARIANTS = ['display', 'headline', 'title', 'section', 'label'];

function getDefaultColor(variant) {
  if (variant === 'caption') return 'secondaryText';
  return HEADING_VARIANTS.includes(variant) ? 'heading' : 'text';
}

/** Text in a style of `textStyles`. `color` names a tone or a theme colour. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  const resolvedColor = useColor(color ?? getDefaultColor(variant));
  return (
    <PaperText
      {...textProps}
      style={[
        styles.text,
        textStyles[variant],
        { color: resolvedColor },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing it. Yoga, unlike CSS, shrinks nothing by default.
  text: { flexShrink: 1, minWidth: 0 },
});
