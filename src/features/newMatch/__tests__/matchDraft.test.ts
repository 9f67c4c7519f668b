import { changeFormat } from '@/components/players/sideSizes';
import { getDefaultOptions, SCORING_PRESETS } from '@/scoring';

import { changeSport, copyMatch, createBlankDraft, toMatchSetup } from '../matchDraft';

const maya = { userId: 'maya', displayName: 'Maya' };
const tom = { userId: 'tom', displayName: 'Tom' };
const blankDraft = createBlankDraft('tennis', maya, null);

test('a sport that was never played gets its default format and options', () => {
  expect(changeSport(blankDraft, 'padel', [])).toMatchObject({
    format: 'doubles',
    options: getDefaultOptions('padel'),
  });
});

test('a sport that was played before gets its last options', () => {
  const options = SCORING_PRESETS.squash[1]!.options;
  const lastMatch = { ...toMatchSetup(createBlankDraft('squash', maya, null)), options };

  expect(changeSport(blankDraft, 'squash', [lastMatch]).options).toEqual(options);
});

test('changing to singles keeps the first player of a side', () => {
  expect(changeFormat({ ...blankDraft, sides: { A: [maya, tom], B: [] } }, 'singles').sides.A).toEqual([maya]);
});

test('a copied match puts the user on side A', () => {
  const match = { ...toMatchSetup(blankDraft), sideA: [tom], sideB: [maya] };

  expect(copyMatch(match, 'maya', null).sides).toEqual({ A: [maya], B: [tom] });
});
