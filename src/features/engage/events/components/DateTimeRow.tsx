import { View } from 'react-native';

import { useDependencies } from '../../../../app/dependencies';
import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';

interface Props {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimeRow({ label, ...props }: Props) {
  const styles = useStyles();
  const { Input } = useDependencies().services.dateTimePicker;
  return (
    <View style={styles.row}>
      <Text variant="heading">{label}</Text>
      <View style={styles.inputs}>
        <Input mode="date" label={`${label} date`} {...props} />
        <Input mode="time" label={`${label} time`} {...props} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  inputs: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: spacing.sm },
}));
