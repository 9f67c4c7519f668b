import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

import { ChallengeList } from './ChallengeList';

const TAB_NAMES = ['challenges', 'rivals'] as const;

export function ChallengesScreen({ rivals, headerRight }: { rivals: ReactNode; headerRight?: ReactNode }): ReactNode {
  const { t } = useTranslation('challenges');
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('challenges');
  return (
    <Screen isTab isScrollable={false} title={t('tabs.challenges')} headerRight={headerRight}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      {tabName === 'challenges' ? <ChallengeList /> : rivals}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
