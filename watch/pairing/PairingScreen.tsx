import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { KeepAwake } from '../components/KeepAwake';
import { RoundScreen } from '../components/RoundScreen';
import { Text } from '../components/Text';
import { colors } from '../theme';
import { usePairing } from './usePairing';

const CODE_GROUP_LENGTH = 3;

export function PairingScreen(): ReactNode {
  const { t } = useTranslation('watch');
  const { code, hasFailed } = usePairing();

  if (hasFailed) return <RoundScreen title={t('pairing.failedTitle')} message={t('pairing.failedMessage')} />;
  return (
    <RoundScreen title={t('pairing.title')}>
      <KeepAwake />
      {code ? (
        <Text testID="pairingCode" variant="display" allowFontScaling={false} aria-label={[...code].join(' ')}>
          {`${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`}
        </Text>
      ) : (
        <ActivityIndicator size="large" color={colors.text} />
      )}
      <Text color={colors.textMuted}>{t('pairing.instructions')}</Text>
    </RoundScreen>
  );
}
