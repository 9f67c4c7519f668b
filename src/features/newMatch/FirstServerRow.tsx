import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';
import { type BySide, type Side, SIDES } from '@/scoring';

type Props = { sideNames: BySide<string>; value: Side; onChange: (side: Side) => void };

export function FirstServerRow({ sideNames, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('newMatch', { keyPrefix: 'firstServer' });
  const sheet = useDisclosure();

  function tossCoin(): void {
    const side = Math.random() < 0.5 ? 'A' : 'B';
    sheet.close();
    onChange(side);
    showToast(t('tossResult', { name: sideNames[side] }), 'info');
  }

  return (
    <>
      <ListRow icon="tennis-ball" title={t('title')} value={sideNames[value]} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('title')}
        options={SIDES.map((side) => ({ value: side, label: sideNames[side] }))}
        value={value}
        onChange={onChange}
        footer={<Button variant="secondary" icon="hand-coin" label={t('toss')} onPress={tossCoin} />}
      />
    </>
  );
}
