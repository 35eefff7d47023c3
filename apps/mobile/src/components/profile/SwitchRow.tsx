import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

interface Props {
  title: string;
  caption: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...words }: Props) {
  return (
    <ListRow
      {...words}
      role="switch"
      aria-checked={isOn}
      trailing={<Toggle isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
