import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../lib/theme';

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
