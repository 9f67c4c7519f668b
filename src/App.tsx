import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
