import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { exportMatches } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/services/context';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export function ExportRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { sharing } = useServices();
  const download = useMutation({
    mutationFn: async () => {
      const { data } = await exportMatches();
      await sharing.shareFile({ name: t('export.fileName'), mimeType: 'text/csv', content: BYTE_ORDER_MARK + data });
    },
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      trailing={download.isPending && <ActivityIndicator size={20} />}
      isDisabled={download.isPending}
      onPress={download.mutate}
    />
  );
}
