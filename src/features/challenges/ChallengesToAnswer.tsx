import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Challenge } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getFirstName } from '@/format/names';
import { MIN_TOUCH_SIZE, useIsLargeText } from '@/theme';

import { formatChallengeCaption } from './ChallengeRows';
import { ReplyButtons } from './ReplyButtons';
import { useChallengesToAnswer } from './useChallengesToAnswer';

function ReceivedChallengeCard({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const isLargeText = useIsLargeText();
  const { sender, message } = challenge;
  return (
    <Card>
      <Touchable onPress={() => router.push(`/challenges/${challenge.id}`)}>
        <Row gap="md" style={styles.heading}>
          {!isLargeText && <Avatar id={sender.id} name={sender.displayName} photoUrl={sender.photoUrl} />}
          <Stack gap="none" isFlexible>
            <Text variant="label">{t('challengedYou', { name: getFirstName(sender.displayName) })}</Text>
            <Text variant="caption" tone="muted">
              {formatChallengeCaption(challenge)}
            </Text>
          </Stack>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Touchable>
      {message !== '' && <Text variant="bodySmall">“{message}”</Text>}
      <ReplyButtons challenge={challenge} size="small" />
    </Card>
  );
}

/** One card for each challenge that waits for the user's reply. */
export function ChallengesToAnswer(): ReactElement[] {
  return useChallengesToAnswer().map((challenge) => <ReceivedChallengeCard key={challenge.id} challenge={challenge} />);
}

const styles = StyleSheet.create({ heading: { minHeight: MIN_TOUCH_SIZE } });
