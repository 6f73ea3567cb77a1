import { useEffect } from "react";

import { useActions } from "@/store/use-store";

/** Reports the errors that no error boundary sees, such as those of event handlers. */
export function useUncaughtErrorReports(): void {
  const { reportError } = useActions();
  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      reportError(error);
      defaultHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [reportError]);
}
