import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function ChallengesRoute(): ReactElement {
  return (
    <Screen title="Challenges" isTab>
      {null}
    </Screen>
  );
}
