import { useIsFocused } from "@react-navigation/native";
import { createContext, useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { Profile } from "@/domain/records";
import { useRequiredContext } from "@/lib/use-required-context";

import type { Actions, AppStore } from "./create-app-store";
import { selectProfile } from "./selectors";
import type { StoreState } from "./state";

export const StoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, "StoreContext");
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useAppStore(), selector);
}

/** Subscribes only while the screen is focused, so that a covered screen costs nothing per answer. */
export function useFocusedStoreState<Value>(selector: (state: StoreState) => Value): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useProfile(): Profile {
  return useStoreState(selectProfile);
}
