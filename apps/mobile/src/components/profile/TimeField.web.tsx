import type { CSSProperties } from 'react';
import { colors, radius, space, TOUCH_TARGET } from '../../lib/theme';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, time, onChange }: TimeFieldProps) {
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: TOUCH_TARGET,
  paddingInline: space.row,
  fontFamily: 'system-ui',
  fontSize: '1rem',
  color: colors.text,
  backgroundColor: colors.card,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.md,
};
