import { createContext, type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

const TopBarContext = createContext<ReactNode>(null);

/** Repeats the bar inside a native modal, which lies above the root view. */
export function TopBarOutlet() {
  return useContext(TopBarContext);
}

interface Props {
  bar: ReactNode;
  /** The space that screens leave for `bar`. With 0, it covers their header. */
  reservedHeight: number;
}

/** Shows `bar`, if any, above the screens in `children`, which leave space as for the status bar. */
export function TopBarLayout({ bar, reservedHeight, children }: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  const { top, left, right } = insets;
  const screenTop = bar ? top + reservedHeight : top;
  const screenInsets = useMemo(() => ({ ...insets, top: screenTop }), [insets, screenTop]);
  const positionedBar = bar ? (
    <View style={{ position: 'absolute', top, left, right }}>{bar}</View>
  ) : null;

  return (
    <TopBarContext value={positionedBar}>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {positionedBar && Platform.OS === 'ios' ? (
        // Also above the system's pickers and share sheet, which can hold no outlet.
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {positionedBar}
        </FullWindowOverlay>
      ) : (
        positionedBar
      )}
    </TopBarContext>
  );
}
