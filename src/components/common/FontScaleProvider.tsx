import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const FontScaleContext = createContext(1);

interface FontScaleProviderProps {
  children: ReactNode;
}

/** Shares one subscription to the system text scale among all text. */
export function FontScaleProvider({ children }: FontScaleProviderProps): ReactElement {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}
