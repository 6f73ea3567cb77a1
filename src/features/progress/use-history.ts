import { useEffect, useState } from "react";

import type { Session } from "@/domain/records";
import type { HistoryPage } from "@/storage/history-reader";
import { useActions, useFocusedStoreState, useProfile } from "@/store/use-store";

export interface History extends HistoryPage {
  status: "LOADING" | "READY" | "FAILED";
  loadMore(): void;
  retryLoading(): void;
}

const EMPTY_PAGE: HistoryPage = { summaries: [], hasMore: false };

/** Reads the current track's history, `pageSize` summaries at a time. */
export function useHistory(kind: Session["kind"], pageSize: number): History {
  const { readHistory } = useActions();
  const { track } = useProfile();
  const historyVersion = useFocusedStoreState((state) => state.historyVersion);
  const [request, setRequest] = useState({ minCount: pageSize });
  const [result, setResult] = useState<HistoryPage & Pick<History, "status">>({
    ...EMPTY_PAGE,
    status: "LOADING",
  });

  // Reads resolve in the order in which they are requested, so the latest result always wins.
  useEffect(() => {
    readHistory({ kind, track, ...request }).then(
      (page) => setResult({ ...page, status: "READY" }),
      () => setResult({ ...EMPTY_PAGE, status: "FAILED" }),
    );
  }, [readHistory, kind, track, request, historyVersion]);

  return {
    ...result,
    loadMore: () => {
      if (result.hasMore) setRequest({ minCount: result.summaries.length + pageSize });
    },
    retryLoading: () => setRequest({ ...request }),
  };
}
