import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/services/context';

import { Button } from './Button';
import { Row } from './Row';

const PAGE_PATHS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation('settings');
  const { apiUrl } = useServices();
  return (
    <Row justify="center" isWrapping>
      {PAGE_PATHS.map((path) => (
        <Button
          key={path}
          variant="text"
          size="small"
          label={t(`pages.${path}`)}
          onPress={() => Linking.openURL(`${apiUrl}/${path}`)}
        />
      ))}
    </Row>
  );
}
