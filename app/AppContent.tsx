import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { LaunchFailure } from "@/features/app-status/LaunchFailure";
import { StorageNotice } from "@/features/app-status/StorageNotice";
import { useUncaughtErrorReports } from "@/features/app-status/use-uncaught-error-reports";
import { useExamClock } from "@/features/mock-exam/use-exam-clock";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { useActions, useStoreState } from "@/store/use-store";

import { RootNavigator } from "./navigation/RootNavigator";

export function AppContent() {
  const { launchApp, reportError } = useActions();
  const status = useStoreState((state) => state.status);
  const isLoading = !useAppFonts() || status === "LOADING";
  useUncaughtErrorReports();
  useExamClock();
  useEffect(() => void launchApp(), [launchApp]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== "READY") return <LaunchFailure status={status} />;
  return (
    <StorageNotice>
      <ErrorBoundary onError={reportError}>
        <RootNavigator />
      </ErrorBoundary>
    </StorageNotice>
  );
}
