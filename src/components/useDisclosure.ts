import { useMemo, useState } from 'react';

type Disclosure = { isOpen: boolean; open: () => void; close: () => void };

/** The open state of a sheet or dialog. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(() => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }), []);
  return { isOpen, ...actions };
}
