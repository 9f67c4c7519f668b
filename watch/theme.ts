import { darkColors } from '@/theme/colors';

/** Wear OS asks for a black page, which blends into the bezel and saves battery. */
export const colors = { ...darkColors, page: '#000000' };

export const sideColors = { A: colors.sideA, B: colors.sideB };
