import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Sport } from '@/scoring';
import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { getCirclePath } from './svgPaths';

type Drawing = {
  /** Upright in a 24-unit box. Inner subpaths are holes. */
  racket: string;
  ball: string;
};

function getHolesPath(radius: number, centres: [x: number, y: number][]): string {
  return centres.map(([x, y]) => getCirclePath(x, y, radius)).join('');
}

const PADEL: Drawing = {
  racket:
    'M12-.4c4.1 0 6.8 2.7 6.8 6.4 0 3.6-2.6 5.7-5.5 9.6V22a1.3 1.3 0 0 1-2.6 0v-6.4C7.8 11.7 5.2 9.6 5.2 6c0-3.7 2.7-6.4 6.8-6.4z' +
    'M10.1 11.2h3.8L12 13.9z' +
    getHolesPath(0.85, [
      [10.5, 3],
      [13.5, 3],
      [9, 5.6],
      [12, 5.6],
      [15, 5.6],
      [10.5, 8.2],
      [13.5, 8.2],
    ]),
  ball: getCirclePath(19, 19.5, 2.6),
};

const PICKLEBALL: Drawing = {
  racket:
    'M9.7.5h4.6a3.2 3.2 0 0 1 3.2 3.2v7.6c0 2.6-4.2 3.3-4.2 5.4V22a1.3 1.3 0 0 1-2.6 0v-5.3c0-2.1-4.2-2.8-4.2-5.4V3.7A3.2 3.2 0 0 1 9.7.5z',
  ball:
    getCirclePath(19, 19.3, 3.7) +
    getHolesPath(0.7, [
      [19, 17.3],
      [17, 19.3],
      [21, 19.3],
      [19, 21.3],
      [19, 19.3],
    ]),
};

const SQUASH: Drawing = {
  racket:
    'M12-1.8c3 0 5 2.1 5 5.2 0 3.8-3 7.4-4.2 11.2v3.9h.3v5.4a1.1 1.1 0 0 1-2.2 0v-5.4h.3v-3.9C10 10.8 7 7.2 7 3.4c0-3.1 2-5.2 5-5.2z' +
    'M12-.1c-2 0-3.3 1.4-3.3 3.5 0 2.7 1.9 5.4 3.3 8.4 1.4-3 3.3-5.7 3.3-8.4 0-2.1-1.3-3.5-3.3-3.5z' +
    'M11.6-.1h.8v11h-.8zM8.7 2.4h2.9v.8H8.7zm3.7 0h2.9v.8h-2.9zM9.2 5.4h2.4v.8H9.4zm3.2 0h2.4l-.2.8h-2.2z',
  ball: getCirclePath(17.5, 18.5, 2),
};

/** The icon set has no glyph for padel, pickleball or squash. */
const GLYPHS: Record<Sport, IconName | Drawing> = {
  tennis: 'tennis',
  padel: PADEL,
  pickleball: PICKLEBALL,
  badminton: 'badminton',
  tableTennis: 'table-tennis',
  squash: SQUASH,
  racquetball: 'racquetball',
  basketball: 'basketball',
  volleyball: 'volleyball',
};

type SportGlyphProps = { sport: Sport; size?: number; color?: string };

export function SportGlyph({ sport, size = 20, color }: SportGlyphProps): ReactNode {
  const { colors } = useTheme();
  const fill = color ?? colors.primaryText;
  const glyph = GLYPHS[sport];
  if (typeof glyph === 'string') return <Icon name={glyph} size={size} color={fill} />;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={glyph.racket} fill={fill} fillRule="evenodd" transform="translate(-1.5 .5) rotate(35 12 12)" />
      <Path d={glyph.ball} fill={fill} fillRule="evenodd" />
    </Svg>
  );
}
