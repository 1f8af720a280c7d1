import { createContext } from 'react';
import { useRequiredContext } from '../services/useRequiredContext';
import type { AppRuntime } from './appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}
