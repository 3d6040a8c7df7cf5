import { doubtOffline } from "@/store/deviceSignals";
import { useAppDispatch } from "@/store/hooks";

/** What a Retry button does. Unlike the app's own reads, it tries the server even if the device reports no network. */
export function useRetry(reload: () => unknown): () => unknown {
  const dispatch = useAppDispatch();
  return () => {
    void dispatch(doubtOffline());
    return reload();
  };
}
