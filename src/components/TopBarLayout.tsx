import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  bar: ReactNode;
  barHeight: number;
}

/** Shows `bar`, if any, above the screens in `children`, which leave space as for the status bar. */
export function TopBarLayout({ bar, barHeight, children }: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  const { top, left, right } = insets;
  const screenTop = bar ? top + barHeight : top;
  const screenInsets = useMemo(() => ({ ...insets, top: screenTop }), [insets, screenTop]);
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {bar ? <View style={{ position: 'absolute', top, left, right }}>{bar}</View> : null}
    </>
  );
}
