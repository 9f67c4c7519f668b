import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Club } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ClubSwitcher } from '@/components/ClubSwitcher';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useClubs, useCurrentClub } from '@/session/currentClub';
import { spacing } from '@/theme';

import { canManageClub } from './clubRoles';
import { MembersSection } from './MembersSection';
import { NoClubs } from './NoClubs';
import { ResultsSection } from './ResultsSection';

const SECTION_NAMES = ['leaderboard', 'ladders', 'tournaments', 'fixtures', 'members', 'results'] as const;

type SectionName = (typeof SECTION_NAMES)[number];
type SectionComponent = ComponentType<{ clubId: string; canManage: boolean }>;

/** Other features' sections. Each fills the area below the chips and scrolls itself. */
type Sections = Record<Exclude<SectionName, 'members' | 'results'>, SectionComponent>;

function renderSection(name: SectionName, club: Club, sections: Sections): ReactNode {
  if (name === 'members') return <MembersSection club={club} />;
  if (name === 'results') return <ResultsSection clubId={club.id} />;
  const Section = sections[name];
  return <Section clubId={club.id} canManage={canManageClub(club)} />;
}

function ClubSections({ club, sections }: { club: Club; sections: Sections }): ReactNode {
  const { t } = useTranslation('clubs');
  const params = useLocalSearchParams<{ section?: string }>();
  const selectedName = SECTION_NAMES.find((name) => name === params.section) ?? 'leaderboard';

  return (
    <>
      <View style={styles.chips}>
        <ChipRow selectedIndex={SECTION_NAMES.indexOf(selectedName)}>
          {SECTION_NAMES.map((name) => (
            <Chip
              key={name}
              label={t(`sections.${name}`)}
              isSelected={name === selectedName}
              onPress={() => router.setParams({ section: name })}
            />
          ))}
        </ChipRow>
      </View>
      {renderSection(selectedName, club, sections)}
    </>
  );
}

type Props = { sections: Sections; headerLeft: ReactNode; headerRight: ReactNode };

export function ClubsScreen({ sections, headerLeft, headerRight }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useClubs();
  const { club } = useCurrentClub();

  return (
    <Screen
      isTab
      title={t('tabs.clubs')}
      headerLeft={headerLeft}
      headerCenter={club && <ClubSwitcher />}
      headerRight={headerRight}
      isScrollable={!club}
      onRefresh={query.refetch}
    >
      {club ? (
        <ClubSections key={club.id} club={club} sections={sections} />
      ) : (
        <QueryView query={query}>{() => <NoClubs />}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
