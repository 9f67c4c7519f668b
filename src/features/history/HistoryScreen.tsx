import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListCardItem } from '@/components/ListCardItem';
import { MessageCard } from '@/components/MessageCard';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useHardwareBack } from '@/components/useHardwareBack';
import { spacing } from '@/theme';

import { FilterBar } from './FilterBar';
import { hasSearchFilter, type HistoryFilters, NO_FILTERS } from './historyFilters';
import { HistoryRow } from './HistoryRow';
import { type HistoryItem, useHistory } from './useHistory';

function renderItem(item: HistoryItem): ReactNode {
  if (item.type === 'month') {
    return (
      <Text role="heading" variant="overline" tone="muted" style={styles.month}>
        {item.key}
      </Text>
    );
  }
  return (
    <View style={item.isLast && styles.lastRow}>
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <HistoryRow match={item.match} />
      </ListCardItem>
    </View>
  );
}

function EmptyHistory({ filters, onClear }: { filters: HistoryFilters; onClear: () => void }): ReactNode {
  const { t } = useTranslation('history');
  if (hasSearchFilter(filters)) {
    const action = { label: t('filters.clear'), onPress: onClear };
    return <MessageCard icon="magnify" title={t('noResults.title')} message={t('noResults.message')} action={action} />;
  }
  if (filters.isHidden) {
    return <MessageCard icon="eye-off-outline" title={t('noHidden.title')} message={t('noHidden.message')} />;
  }
  const action = { label: t('empty.action'), onPress: () => router.push('/matches/new') };
  return <MessageCard icon="history" title={t('empty.title')} message={t('empty.message')} action={action} />;
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('history');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { items, query } = useHistory(filters);
  const { isHidden } = filters;
  const toggleHidden = (): void => setFilters({ ...NO_FILTERS, isHidden: !isHidden });
  const isFocused = useIsFocused();
  useHardwareBack(toggleHidden, { isEnabled: isFocused && isHidden });
  const header = isHidden ? (
    <Notice tone="neutral" message={t('hiddenNotice')} />
  ) : (
    <FilterBar filters={filters} onChange={setFilters} />
  );

  return (
    <Screen
      title={t(isHidden ? 'hiddenTitle' : 'title')}
      isTab
      isScrollable={false}
      hasBack={isHidden}
      onBack={toggleHidden}
      headerRight={!isHidden && <IconButton icon="eye-off-outline" label={t('hiddenTitle')} onPress={toggleHidden} />}
    >
      <PagedList
        key={String(isHidden)}
        query={query}
        items={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        itemGap={0}
        header={(items.length > 0 || hasSearchFilter(filters) || !query.data) && header}
        empty={<EmptyHistory filters={filters} onClear={() => setFilters(NO_FILTERS)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  lastRow: { paddingBottom: spacing.lg },
});
