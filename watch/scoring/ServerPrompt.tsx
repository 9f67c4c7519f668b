import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Side } from '@/scoring';
import type { MatchSetup } from '@/sync';

import { Button } from '../components/Button';
import { RoundScreen } from '../components/RoundScreen';
import { formatShortSideName, orderSides } from '../matchText';

type Props = { match: MatchSetup; userId: string; onChoose(side: Side): void; cancelLabel?: string; onCancel(): void };

export function ServerPrompt({ match, userId, onChoose, cancelLabel, onCancel }: Props): ReactNode {
  const { t } = useTranslation(['watch', 'common']);

  return (
    <RoundScreen title={t('whoServes')}>
      {orderSides(match, userId).map((side) => (
        <Button
          key={side}
          variant={`side${side}`}
          label={formatShortSideName(match, side, userId)}
          onPress={() => onChoose(side)}
        />
      ))}
      <Button variant="text" label={cancelLabel ?? t('common:actions.cancel')} onPress={onCancel} />
    </RoundScreen>
  );
}
