import type { ReactNode } from 'react';

import type { Sport } from '@/scoring';
import { useIsLargeText, useTheme } from '@/theme';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { SportGlyph } from './SportGlyph';
import { Stack } from './Stack';
import { Text } from './Text';

type CompetitionCardProps = {
  sport: Sport;
  name: string;
  description: string;
  caption: string;
  pill: ReactNode;
  isHighlighted: boolean;
  onPress: () => void;
};

/** A ladder or a tournament in a club's list. */
export function CompetitionCard(props: CompetitionCardProps): ReactNode {
  const { sport, name, description, caption, pill, isHighlighted, onPress } = props;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={onPress} edgeColor={isHighlighted ? colors.primaryText : undefined}>
      <Row gap="md">
        {!isLargeText && <IconTile icon={<SportGlyph sport={sport} size={24} color={colors.onTint} />} size={44} />}
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="bodySmall" tone="muted">
            {description}
          </Text>
        </Stack>
      </Row>
      <Row justify="space-between" isWrapping>
        <Text variant="caption" tone="muted" isFlexible={!isLargeText}>
          {caption}
        </Text>
        {pill}
      </Row>
    </Card>
  );
}
