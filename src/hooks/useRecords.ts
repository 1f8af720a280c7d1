import { useStore } from 'zustand';
import type { StoredRecords } from '../domain/records';
import { useAppRuntime } from '../state/appRuntimeContext';

/** Returns the result of `selectValue`, and re-renders only when its identity changes. */
export function useRecords<Value>(selectValue: (records: StoredRecords) => Value): Value {
  return useStore(useAppRuntime().recordStore, selectValue);
}
