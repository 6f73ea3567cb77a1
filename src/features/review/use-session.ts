import type { Session } from "@/domain/records";
import { useStoreState } from "@/store/use-store";

/** An ended session must be loaded with `loadSession` before its screen opens. */
export function useSession(sessionId: string): Session {
  const session = useStoreState((state) => state.sessions[sessionId]);
  if (!session) throw new Error(`sessionId "${sessionId}" is not loaded`);
  return session;
}
