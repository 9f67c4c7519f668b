import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { joinCaption } from '../match/matchCaptions';
import { Row } from '../Row';
import { SportGlyph } from '../SportGlyph';
import { Text } from '../Text';
import { type ArrangedMatch, useArrangedMatch } from './useArrangedMatch';

type Props = { match: ArrangedMatch; title: string; caption: string; onOpenDetails: () => void };

/** A tap takes the match's next step, which is Live scoring until it has a result. */
export function ArrangedMatchRow({ match, title, caption, onOpenDetails }: Props): ReactNode {
  const { t } = useTranslation('arrangedMatch');
  const { stage, label, onPress } = useArrangedMatch(match);
  return (
    <ListRow
      aria-label={`${label}: ${joinCaption(title, caption)}`}
      icon={<SportGlyph sport={match.setup.sport} />}
      title={title}
      subtitle={
        <>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
          <Row gap="xs">
            <Icon name={stage === 'submitted' ? 'check-circle' : 'play-circle'} size={16} tone="primary" />
            <Text variant="captionStrong" tone="primary">
              {label}
            </Text>
          </Row>
        </>
      }
      onPress={onPress}
      control={<IconButton icon="dots-horizontal" label={t('details', { title })} onPress={onOpenDetails} />}
    />
  );
}
