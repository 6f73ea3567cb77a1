import { useEffect } from "react";
import { AppState, type AppStateStatus } from "react-native";

export function useAppStateChange(listener: (status: AppStateStatus) => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  }, [listener]);
}
