import { createContext, type ReactNode } from 'react';

/** App-wide strips, such as the offline and sync notices, shown under every screen's header. */
export const ScreenNoticeContext = createContext<ReactNode>(null);
