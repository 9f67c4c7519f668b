import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type BySide, getSetName, isMatchTiebreak, type Side, SIDES, type Sport } from '@/scoring';
import { BAR_MAX_FONT_SCALE, CONTROL_MAX_FONT_SCALE, fontFamilies } from '@/theme';

import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { InputBox } from '../InputBox';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import type { ScoreRow } from './scoreRows';
import type { TypedScoreForm } from './useTypedScoreForm';

type Props = { form: TypedScoreForm; sport: Sport; sideNames: BySide<string> };

/** A row of two inputs for each set, with its error beside it. */
export function ScoreGrid({ form, sport, sideNames }: Props): ReactNode {
  const { t } = useTranslation(['matchSetup', 'scoring']);
  const { options, rows } = form;

  function changeRow(rowIndex: number, changes: Partial<ScoreRow>): void {
    form.change({ rows: rows.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)) });
  }

  return (
    <Card>
      <Row align="flex-end">
        <View style={styles.column} />
        {SIDES.map((side) => (
          <View key={side} style={styles.column}>
            <Text
              variant="captionStrong"
              tone={`side${side}`}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {sideNames[side]}
            </Text>
          </View>
        ))}
      </Row>
      {rows.map((row, index) => {
        const { key, number } = getSetName({ sport, options }, index);
        const set = t(`scoring:setNames.${key}`, { number });
        const error = form.scoreErrors.find(({ setIndex }) => setIndex === index);
        return (
          <Stack key={index} gap="sm">
            <TallyInputs
              title={set}
              texts={row.score}
              isInvalid={error !== undefined && error.code !== 'invalidTiebreak'}
              getLabel={(side) => t('typedScore.inputLabel', { set, side: sideNames[side] })}
              onChange={(score) => changeRow(index, { score })}
            />
            {form.sets[index]?.tiebreak && !isMatchTiebreak(options, index) && (
              <TallyInputs
                title={t('typedScore.tiebreak')}
                texts={row.tiebreak}
                isInvalid={error?.code === 'invalidTiebreak'}
                getLabel={(side) => t('typedScore.tiebreakInputLabel', { set, side: sideNames[side] })}
                onChange={(tiebreak) => changeRow(index, { tiebreak })}
              />
            )}
            <FieldError message={error && t(`scoring:scoreErrors.${error.code}`)} />
          </Stack>
        );
      })}
    </Card>
  );
}

type TallyInputsProps = {
  title: string;
  texts: BySide<string>;
  isInvalid: boolean;
  getLabel: (side: Side) => string;
  onChange: (texts: BySide<string>) => void;
};

function TallyInputs({ title, texts, isInvalid, getLabel, onChange }: TallyInputsProps): ReactNode {
  return (
    <Row>
      <Text variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} isFlexible>
        {title}
      </Text>
      {SIDES.map((side) => (
        <View key={side} style={styles.column}>
          <InputBox
            aria-label={getLabel(side)}
            // Uncontrolled: in a sheet, state arrives through the portal one render late, which would move the cursor.
            defaultValue={texts[side]}
            isInvalid={isInvalid}
            inputMode="numeric"
            maxLength={3}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            selectTextOnFocus
            style={styles.input}
            onChangeText={(text) => onChange({ ...texts, [side]: text })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  input: { fontFamily: fontFamilies.semiBold, fontSize: 18, textAlign: 'center' },
});
