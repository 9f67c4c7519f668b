import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function ProfileRoute(): ReactElement {
  return (
    <Screen title="Profile" isTab>
      {null}
    </Screen>
  );
}
