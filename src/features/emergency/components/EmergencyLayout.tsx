import Siren from 'lucide-react-native/icons/siren';
import type { PropsWithChildren } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { TopBarLayout } from '../../../components/TopBarLayout';
import { selectEmergencies } from '../emergencySelectors';
import { AttemptBanner } from './AttemptBanner';
import { EmergencyBanner } from './EmergencyBanner';
import { EMERGENCY_BANNER_HEIGHT, EmergencyPill } from './EmergencyPill';

/** Shows the emergencies of all the user's rooms above every screen, sheet and modal in `children`. */
export function EmergencyLayout({ children }: PropsWithChildren) {
  const { crashReporter } = useDependencies().services;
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
            {latest && (
              // Emergencies are stored, so one that fails to render would crash every launch.
              <ErrorBoundary
                onError={crashReporter.reportError}
                fallback={
                  <EmergencyPill
                    icon={Siren}
                    title={`${latest.sender.displayName} needs help`}
                    subtitle="The details can’t be shown"
                  />
                }
              >
                <EmergencyBanner latest={latest} emergencies={emergencies} />
              </ErrorBoundary>
            )}
          </>
        )
      }
      reservedHeight={bannerCount * EMERGENCY_BANNER_HEIGHT}
    >
      {children}
    </TopBarLayout>
  );
}
