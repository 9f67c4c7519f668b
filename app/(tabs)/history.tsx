import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function HistoryRoute(): ReactElement {
  return (
    <Screen title="History" isTab>
      {null}
    </Screen>
  );
}
