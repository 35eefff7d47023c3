import { colors } from '../../lib/theme';
import { Icon } from '../ui/Icon';

export function StillFlame({ isOut = false }: { isOut?: boolean }) {
  return (
    <Icon name={isOut ? 'flame-outline' : 'flame'} size={22} color={isOut ? colors.warning : colors.flame} />
  );
}
