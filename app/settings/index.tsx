import type { ReactNode } from 'react';

import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { FreezeSettingRow } from '@/features/streaks/FreezeSettingRow';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen freezeRow={<FreezeSettingRow />} />;
}
