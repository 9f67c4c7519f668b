import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function HomeRoute(): ReactElement {
  return (
    <Screen title="Home" isTab>
      {null}
    </Screen>
  );
}
