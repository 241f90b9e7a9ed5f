import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { OperationContext } from '../operations/OperationContext';
import type { Services } from '../services/Services';
import type { AppRuntime, Stores } from '../store/appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useAppRuntime was called outside AppRuntimeContext');
  }
  return runtime;
}

export function useOperationContext(): OperationContext {
  return useAppRuntime().context;
}

export function useServices(): Services {
  return useAppRuntime().context.services;
}

export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useAppRuntime().stores[name], select);
}
