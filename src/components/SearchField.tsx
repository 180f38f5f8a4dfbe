import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props) {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      {...props}
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
