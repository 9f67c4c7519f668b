import { createContext } from 'react';

/** False inside a view that is exported as an image, whose text must not follow the user's text size. */
export const FontScalingContext = createContext(true);
