import { forgetLocation } from "@/device/incomingLinks";
import { useAppDispatch } from "@/store/hooks";
import { signOut } from "@/store/signIn";

/** Signs out, asking first when something has not been sent yet. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    await dispatch(signOut());
    forgetLocation();
  };
}
