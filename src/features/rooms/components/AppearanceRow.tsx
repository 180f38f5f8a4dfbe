import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { type PropsWithChildren, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { NewRoom, RoomColor, RoomIconName } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { ROOM_ICONS } from '../../base/rooms/roomIcons';
import { RoomTheme } from '../../base/rooms/RoomTheme';
import { RoomTile } from '../../base/rooms/RoomTile';

const OPTION_SIZE = 48;

const COLOR_LABELS: Record<RoomColor, string> = {
  teal: 'Teal',
  blue: 'Blue',
  indigo: 'Indigo',
  violet: 'Violet',
  plum: 'Plum',
  pink: 'Pink',
  olive: 'Olive',
  slate: 'Slate',
};
const COLORS = Object.keys(COLOR_LABELS) as RoomColor[];
const ICON_NAMES = [null, ...(Object.keys(ROOM_ICONS) as RoomIconName[])];

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Option({ label, isSelected, ...props }: PropsWithChildren<OptionProps>) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.option}
      {...props}
    />
  );
}

function Swatch({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.swatch}>
      {isSelected && <Icon icon={Check} size={24} color="onPrimary" />}
    </View>
  );
}

/** Without a choice, the server gives a new room a colour that the user's other rooms lack. */
export function AppearanceRow({ control }: { control: Control<NewRoom> }) {
  const styles = useStyles();
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: iconField } = useController({ control, name: 'icon' });
  const [mode, name] = useWatch({ control, name: ['mode', 'name'] });
  const [isOpen, setIsOpen] = useState(false);
  const selectedColor = colorField.value;
  const selectedIcon = iconField.value ?? null;

  return (
    <>
      <ListRow
        leading={
          selectedColor ? (
            <RoomIcon room={{ color: selectedColor, icon: selectedIcon, mode, name }} size={36} />
          ) : (
            <IconTile icon={selectedIcon ? ROOM_ICONS[selectedIcon].icon : Palette} />
          )
        }
        title="Colour and icon"
        value={selectedColor ? COLOR_LABELS[selectedColor] : 'Automatic'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Colour and icon"
        message="Everyone in the room sees them."
      >
        <SectionHeader title="Colour" />
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {COLORS.map(color => (
            <RoomTheme key={color} color={color}>
              <Option
                label={COLOR_LABELS[color]}
                isSelected={color === selectedColor}
                onPress={() => colorField.onChange(color)}
              >
                <Swatch isSelected={color === selectedColor} />
              </Option>
            </RoomTheme>
          ))}
        </View>
        <SectionHeader title="Icon" />
        <RoomTheme color={selectedColor ?? 'indigo'}>
          <View role="radiogroup" aria-label="Icon" style={styles.grid}>
            {ICON_NAMES.map(icon => (
              <Option
                key={icon ?? mode}
                label={icon ? ROOM_ICONS[icon].label : 'Standard'}
                isSelected={icon === selectedIcon}
                onPress={() => iconField.onChange(icon)}
              >
                <RoomTile
                  room={{ icon, mode, name }}
                  size={OPTION_SIZE}
                  isFilled={icon === selectedIcon}
                />
              </Option>
            ))}
          </View>
        </RoomTheme>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingBottom: spacing.xs },
  option: { width: '25%', alignItems: 'center' },
  swatch: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
