import { createContext, type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

const TopBarContext = createContext<ReactNode>(null);

/** Whether a bar lies over the screen's header, which large text makes taller than the bar. */
export const HeaderCoveredContext = createContext(false);

/** Repeats the bars inside a native modal, which lies above the root view. */
export function TopBarOutlet() {
  return useContext(TopBarContext);
}

interface Props {
  bar: ReactNode;
  /** The space that screens leave for `bar`. With 0, it covers their header. */
  reservedHeight: number;
}

/**
 * Shows `bar`, if any, above the screens in `children`, which leave space as for the status bar.
 * The bar of a nested layout lies below it.
 */
export function TopBarLayout({ bar, reservedHeight, children }: PropsWithChildren<Props>) {
  const outerBars = useContext(TopBarContext);
  const isCoveredByOuterBar = useContext(HeaderCoveredContext);
  const isHeaderCovered = isCoveredByOuterBar || (Boolean(bar) && reservedHeight === 0);
  const insets = useSafeAreaInsets();
  const { top, left, right } = insets;
  // Not deferred: a nested bar is positioned by it, and would lie hidden under this one.
  const screenTop = bar ? top + reservedHeight : top;
  const screenInsets = useMemo(() => ({ ...insets, top: screenTop }), [insets, screenTop]);
  const positionedBar = bar ? <View style={[styles.bar, { top, left, right }]}>{bar}</View> : null;

  return (
    <TopBarContext
      value={
        <>
          {outerBars}
          {positionedBar}
        </>
      }
    >
      <SafeAreaInsetsContext value={screenInsets}>
        <HeaderCoveredContext value={isHeaderCovered}>{children}</HeaderCoveredContext>
      </SafeAreaInsetsContext>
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

const styles = StyleSheet.create({
  bar: { position: 'absolute', pointerEvents: 'box-none' },
});
