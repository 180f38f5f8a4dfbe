import { Suspense } from 'react';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ListSkeleton } from '../../components/Skeleton';
import { LicenseList } from '../lazyComponents';

export function LicensesScreen() {
  return (
    <Screen>
      <Header title="Open-source licences" />
      <Suspense
        fallback={
          <ScrollBody>
            <ListSkeleton />
          </ScrollBody>
        }
      >
        <LicenseList />
      </Suspense>
    </Screen>
  );
}
