import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { RadioRow } from './RadioRow';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetSelection } from './useSheetSelection';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive' | 'disabled'
> {
  /** Makes the item one of a set of choices. */
  isSelected?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

interface Props extends SheetProps {
  /** `false` entries are skipped, so that an item can be conditional. */
  items: (MenuItem | false)[];
  /** Controls above the items. `selectAction` closes the sheet, then runs its argument. */
  renderHeader?: (selectAction: (run: () => void) => void) => ReactNode;
}

export function MenuSheet({ items, renderHeader, children, ...props }: PropsWithChildren<Props>) {
  const { selectAction, sheetProps } = useSheetSelection(props);

  function renderItem({ isSelected, onPress, ...item }: MenuItem, index: number) {
    return isSelected === undefined ? (
      <ListRow key={index} {...item} trailing={null} onPress={() => selectAction(onPress)} />
    ) : (
      <RadioRow
        key={index}
        {...item}
        isSelected={isSelected}
        onPress={() => selectAction(onPress)}
      />
    );
  }

  return (
    <Sheet {...props} {...sheetProps}>
      {renderHeader?.(selectAction)}
      {children}
      <View>{items.filter(item => item !== false).map(renderItem)}</View>
    </Sheet>
  );
}
