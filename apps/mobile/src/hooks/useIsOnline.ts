import { selectIsOnline } from "@/store/deviceSignals";
import { useAppSelector } from "@/store/hooks";

/** Whether the device has a network. The server may be out of reach even so. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
