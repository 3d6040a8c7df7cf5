import { useEffect } from "react";
import { signInApi } from "@/services/signIn";
import { profileChanged } from "@/store/account";
import { useAppDispatch } from "@/store/hooks";

const { useMeQuery } = signInApi;

/** Brings the stored profile up to date without holding up the first screen. */
export function useFreshProfile(): void {
  const dispatch = useAppDispatch();
  const { data: user } = useMeQuery(undefined);
  useEffect(() => {
    if (user) dispatch(profileChanged(user));
  }, [dispatch, user]);
}
