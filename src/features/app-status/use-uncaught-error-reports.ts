import { useEffect } from "react";

import { useActions } from "@/store/use-store";

/** The default handler ends the process, so the report and pending answers get this long to save. */
const PENDING_WRITES_TIMEOUT_MS = 500;

/** Reports the errors that no error boundary sees, such as those of event handlers. */
export function useUncaughtErrorReports(): void {
  const { reportError } = useActions();
  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      reportError(error);
      setTimeout(() => defaultHandler(error, isFatal), PENDING_WRITES_TIMEOUT_MS);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [reportError]);
}
