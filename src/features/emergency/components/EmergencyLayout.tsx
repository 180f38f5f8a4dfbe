import type { PropsWithChildren } from 'react';

import { useAppSelector } from '../../../app/redux';
import { TopBarLayout } from '../../../components/TopBarLayout';
import { selectEmergencies } from '../emergencySelectors';
import { AttemptBanner } from './AttemptBanner';
import { EmergencyBanner } from './EmergencyBanner';
import { EMERGENCY_BANNER_HEIGHT } from './EmergencyPill';

/** Shows the emergencies of all the user's rooms above every screen, sheet and modal in `children`. */
export function EmergencyLayout({ children }: PropsWithChildren) {
  const attempt = useAppSelector(state => state.emergency.attempt);
  const emergencies = useAppSelector(selectEmergencies);
  const [latest] = emergencies;
  const bannerCount = [attempt, latest].filter(Boolean).length;

  return (
    <TopBarLayout
      bar={
        bannerCount > 0 && (
          <>
            {attempt && <AttemptBanner {...attempt} />}
            {latest && <EmergencyBanner latest={latest} emergencies={emergencies} />}
          </>
        )
      }
      reservedHeight={bannerCount * EMERGENCY_BANNER_HEIGHT}
    >
      {children}
    </TopBarLayout>
  );
}
