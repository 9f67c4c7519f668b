import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function ClubsRoute(): ReactElement {
  return (
    <Screen title="Clubs" isTab>
      {null}
    </Screen>
  );
}
