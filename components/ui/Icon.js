import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';

import { useColors } from '../../lib/theme';

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
