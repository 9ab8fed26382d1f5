import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors, sizes } from '../../config/theme';

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'muted' }) {
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
}
