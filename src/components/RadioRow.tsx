import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon icon={Check} size={22} color="primary" /> : null}
    />
  );
}
