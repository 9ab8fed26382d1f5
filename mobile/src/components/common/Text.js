import { Text as NativeText } from 'react-native';
import { colors, type } from '../../config/theme';

/** `variant` names a type style and `color` a colour of the theme. */
export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  return (
    <NativeText
      style={[type[variant], { color: colors[color] }, isCentered && CENTERED, style]}
      {...props}
    />
  );
}

const CENTERED = { textAlign: 'center' };
