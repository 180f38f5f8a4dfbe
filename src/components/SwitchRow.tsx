import { ListRow, type ListRowProps } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader element. */
export function SwitchRow({ value, onChange, ...props }: Props) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}
