import type { ReactElement } from 'react';

import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { FreezeSettingRow } from '@/features/streaks/FreezeSettingRow';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen freezeRow={<FreezeSettingRow />} />;
}
