import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
