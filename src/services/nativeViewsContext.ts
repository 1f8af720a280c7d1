import { createContext } from 'react';
import type { NativeViews } from './nativeViews';
import { useRequiredContext } from './useRequiredContext';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  return useRequiredContext(NativeViewsContext, 'NativeViewsContext');
}
