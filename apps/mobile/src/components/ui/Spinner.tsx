import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from '../../lib/motion';
import { Icon } from './Icon';

/** Decoration only. Where motion is reduced, a still hourglass takes its place. */
export function Spinner({ color, size = 'small' }: { color: string; size?: 'small' | 'large' }) {
  if (useReducedMotion())
    return <Icon name="hourglass-outline" size={size === 'large' ? 36 : 20} color={color} />;
  return <ActivityIndicator aria-hidden size={size} color={color} />;
}
