import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFirstName } from '@/format/names';
import { type BySide, getOpponent, type MatchFormat, type Side, SIDES, type Sport } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchPlayer } from '@/sync';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { getPlayerKey } from './playerSearch';
import { SIDE_SIZES } from './sideSizes';
import { usePlayerCaption } from './usePlayerCaption';

const MIN_CARD_WIDTH = 160;
const AVATAR_SIZE = 32;

type Props = {
  sport: Sport;
  format: MatchFormat;
  sides: BySide<MatchPlayer[]>;
  onChange: (sides: BySide<MatchPlayer[]>) => void;
};

/** Edits both sides of a match: a tap on a player removes them, and a tap on an empty slot fills it. */
export function SideCards({ sport, format, sides, onChange }: Props): ReactNode {
  const { t } = useTranslation('matchSetup');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const user = useCurrentUser();
  const getCaption = usePlayerCaption(sport);
  const [pickingSide, setPickingSide] = useState<Side | null>(null);

  function getSideLabel(side: Side): string {
    if (sides[side].some(({ userId }) => userId === user.id)) return t('players.yourSide');
    if (sides[getOpponent(side)].some(({ userId }) => userId === user.id)) return t('players.opponents');
    return t(`players.side${side}`);
  }

  function countEmptySlots(side: Side): number {
    const { min, max } = SIDE_SIZES[format];
    return sides[side].length < max ? Math.max(min - sides[side].length, 1) : 0;
  }

  return (
    <Row align="stretch" isWrapping>
      {SIDES.map((side) => (
        <Card
          key={side}
          edgeColor={colors[`side${side}`]}
          edgeSide="top"
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
        >
          <Text variant="overline" tone="muted">
            {getSideLabel(side)}
          </Text>
          {sides[side].map((player) => (
            <PlayerSlot
              key={getPlayerKey(player)}
              player={player}
              caption={getCaption(player)}
              onRemove={() => onChange({ ...sides, [side]: sides[side].filter((other) => other !== player) })}
            />
          ))}
          {Array.from({ length: countEmptySlots(side) }, (_, index) => (
            <EmptySlot key={index} sideLabel={getSideLabel(side)} onPress={() => setPickingSide(side)} />
          ))}
        </Card>
      ))}
      {pickingSide && (
        <PlayerPickerSheet
          isOpen
          onClose={() => setPickingSide(null)}
          sport={sport}
          excluded={[...sides.A, ...sides.B]}
          onPick={(player) => onChange({ ...sides, [pickingSide]: [...sides[pickingSide], player] })}
        />
      )}
    </Row>
  );
}

type PlayerSlotProps = { player: MatchPlayer; caption: string; onRemove: () => void };

function PlayerSlot({ player, caption, onRemove }: PlayerSlotProps): ReactNode {
  const { t } = useTranslation('matchSetup');
  const { userId, displayName, photoUrl } = player;
  return (
    <Touchable aria-label={t('players.remove', { name: displayName })} onPress={onRemove} style={styles.slot}>
      <Avatar name={displayName} id={userId} photoUrl={photoUrl} size={AVATAR_SIZE} />
      <Stack gap="none" isFlexible>
        <Row gap="xs">
          <Text variant="label" numberOfLines={1} isFlexible>
            {userId === null ? displayName : getFirstName(displayName)}
          </Text>
          <Icon name="close" tone="muted" size={16} />
        </Row>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Stack>
    </Touchable>
  );
}

function EmptySlot({ sideLabel, onPress }: { sideLabel: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation('matchSetup');
  return (
    <Touchable aria-label={t('players.addToSide', { side: sideLabel })} onPress={onPress} style={styles.slot}>
      <IconTile icon="plus" size={AVATAR_SIZE} />
      <Text variant="label" tone="primary" isFlexible>
        {t('players.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  slot: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
