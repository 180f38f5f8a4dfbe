import type { PropsWithChildren } from 'react';

import { useAppSelector } from '../../../app/redux';
import { TopBarLayout } from '../../../components/TopBarLayout';
import { getActivePress } from '../../walkie/lib/talkMachine';
import { selectTalkState } from '../../walkie/talkSlice';
import { selectOnAirRoom, selectOnAirStatus } from '../onAirSelectors';
import { ON_AIR_BAR_HEIGHT, OnAirBar } from './OnAirBar';

/** Shows the on-air bar above every screen, sheet and modal in `children`. */
export function OnAirLayout({ children }: PropsWithChildren) {
  const room = useAppSelector(selectOnAirRoom);
  const status = useAppSelector(selectOnAirStatus);
  // The talk button must not move under the finger that holds it.
  const isHeld = useAppSelector(state => getActivePress(selectTalkState(state)) === 'hold');

  return (
    <TopBarLayout
      bar={status && <OnAirBar room={room} status={status} />}
      reservedHeight={isHeld ? 0 : ON_AIR_BAR_HEIGHT}
    >
      {children}
    </TopBarLayout>
  );
}
