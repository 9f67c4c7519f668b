import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { MatchRow } from '@/components/match';
import { DeleteMatchDialog } from '@/components/match/DeleteMatchDialog';
import { formatMatchCaption } from '@/components/match/matchCaptions';
import { getMatchPermissions } from '@/components/match/matchPermissions';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { useDisclosure } from '@/components/useDisclosure';
import type { MatchView } from '@/sync';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { useVisibilityAction } from './useVisibilityAction';

/** A match with its menu: delete while it is unconfirmed, hide or show afterwards. */
export function HistoryRow({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation(['history', 'matchSummary']);
  const menu = useDisclosure();
  const deleteDialog = useDisclosure();
  const visibilityAction = useVisibilityAction(match);
  const { canDelete } = getMatchPermissions(match);

  return (
    <Row gap="none">
      <Stack isFlexible>
        <MatchRow match={match} />
      </Stack>
      <Stack style={styles.menuButton}>
        {(visibilityAction || canDelete) && (
          <IconButton
            icon="dots-vertical"
            tone="muted"
            label={t('optionsFor', { match: formatMatchCaption(match) })}
            onPress={menu.open}
          />
        )}
      </Stack>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={formatMatchCaption(match)}
        actions={[
          visibilityAction,
          canDelete && {
            label: t('matchSummary:actions.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      />
      {deleteDialog.isOpen && <DeleteMatchDialog matchId={match.id} isOpen onClose={deleteDialog.close} />}
    </Row>
  );
}

// The button's touch target overlaps the row's own padding.
const styles = StyleSheet.create({
  menuButton: { width: MIN_TOUCH_SIZE, marginLeft: -(spacing.xl + spacing.xs) },
});
