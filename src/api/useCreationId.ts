import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the row that a form creates. Every attempt sends it, so a retry after a lost reply makes no duplicate. */
export function useCreationId(): string {
  const [id] = useState(randomUUID);
  return id;
}
