import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listOpponents, type Opponent } from '@/api/generated';
import { listOpponentsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { getPlayerKey, normalizeName } from '@/components/players/playerSearch';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';

const MAX_ROW_COUNT = 30;

type PickerProps = { value: Opponent | null; onChange: (opponent: Opponent | null) => void };

/** The most frequent opponents come first. */
function searchOpponents(opponents: Opponent[], searchText: string): Opponent[] {
  return opponents
    .filter(({ displayName }) => normalizeName(displayName).includes(normalizeName(searchText)))
    .sort((first, second) => second.matchCount - first.matchCount)
    .slice(0, MAX_ROW_COUNT);
}

function OpponentPicker({ value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useQuery({ queryKey: listOpponentsQueryKey(), queryFn: () => fetchAllRows(listOpponents) });
  const opponents = searchOpponents(query.data ?? [], searchText);
  const checkIcon = <Icon name="check-circle" tone="primary" size={22} />;

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('filters.searchOpponents')} />
      <QueryView
        query={query}
        isEmpty={() => opponents.length === 0 && !value}
        empty={
          <Text variant="bodySmall" tone="muted" align="center">
            {t(searchText ? 'filters.noOpponentFound' : 'filters.noOpponents')}
          </Text>
        }
      >
        {() => (
          <ListCard>
            {value && (
              <ListRow
                icon="account-multiple-outline"
                title={t('filters.anyOpponent')}
                hasChevron={false}
                onPress={() => onChange(null)}
              />
            )}
            {opponents.map((opponent) => (
              <ListRow
                key={opponent.userId ?? opponent.displayName}
                avatar={<Avatar name={opponent.displayName} id={opponent.userId} />}
                title={opponent.displayName}
                subtitle={joinCaption(
                  !opponent.userId && t('common:guest'),
                  t('matchCount', { count: opponent.matchCount }),
                )}
                trailing={value && getPlayerKey(value) === getPlayerKey(opponent) && checkIcon}
                hasChevron={false}
                onPress={() => onChange(opponent)}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}

type Props = PickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function OpponentSheet({ isOpen, onClose, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('history');

  function pickOpponent(opponent: Opponent | null): void {
    onClose();
    onChange(opponent);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.opponent')} isFullHeight>
      <OpponentPicker value={value} onChange={pickOpponent} />
    </Sheet>
  );
}
