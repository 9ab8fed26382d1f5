import { Text as NativeText } from 'react-native';
import { colors, type } from '../../config/theme';

/** `variant` names a type style and `color` a colour of the theme. `maxScale` caps large text. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isStruck,
  maxScale,
  style,
  ...props
}) {
  return (
    <NativeText
      style={[
        type[variant],
        { color: colors[color] },
        isCentered && CENTERED,
        isStruck && STRUCK,
        style,
      ]}
      maxFontSizeMultiplier={maxScale}
      dataSet={maxScale && { maxScale }}
      {...props}
    />
  );
}

const CENTERED = { textAlign: 'center' };
const STRUCK = { textDecorationLine: 'line-through' };
