import type { ReactNode } from 'react';

import type { Outcome } from '@/api/generated';

import { FormDots } from './FormDots';

/** Takes the API's form, which is newest first, and draws the newest result last. */
export function OutcomeDots({ form }: { form: Outcome[] }): ReactNode {
  return <FormDots results={form.map((outcome) => (outcome === 'win' ? 'W' : 'L')).reverse()} />;
}
