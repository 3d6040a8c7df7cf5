import { displayName, passwordChange, type PasswordChange, type User } from "@companion/core/contracts/accounts";
import { z } from "zod";
import type { Loadable } from "@/components/common/QueryView";
import { profileApi } from "@/services/profile";
import { profileChanged } from "@/store/account";
import { useAppDispatch } from "@/store/hooks";
import { toast } from "../toast";
import { toastFailure } from "../toastFailure";
import { useAppNavigation } from "../useAppNavigation";
import { useDraft, type Draft } from "../useDraft";
import { useUser } from "../useUser";

const { useChangeProfileMutation, useChangePasswordMutation, useTimeZonesQuery } = profileApi;

const nameChange = z.object({ displayName });

/** Keeps the user that a change answers with, and resolves to the way out of its screen. */
function useSaving(): (change: { unwrap(): Promise<User> }) => Promise<() => void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async (change) => {
    dispatch(profileChanged(await change.unwrap()));
    toast.success("Saved");
    return navigation.goBack;
  };
}

export function useNameDraft(): Draft<z.infer<typeof nameChange>> {
  const [change] = useChangeProfileMutation();
  const save = useSaving();
  const initial = { displayName: useUser().displayName };
  return useDraft({ schema: nameChange, initial, keptAs: null }, (name) => save(change(name)));
}

export function usePasswordDraft(): Draft<Required<PasswordChange>> {
  const [change] = useChangePasswordMutation();
  const save = useSaving();
  const initial = { currentPassword: "", newPassword: "" };
  return useDraft({ schema: passwordChange.required(), initial, keptAs: null }, (typed) => save(change(typed)));
}

/** The list comes from the server, since Hermes has none. */
export function useTimeZones(): Loadable<string[]> & { choose(timezone: string): void } {
  const { data, error, isFetching, refetch } = useTimeZonesQuery(undefined);
  const [change, { isLoading: isSaving }] = useChangeProfileMutation();
  const save = useSaving();
  const navigation = useAppNavigation();
  return {
    data: data?.items,
    error,
    isFetching,
    refetch,
    choose(timezone) {
      if (!isSaving) save(change({ timezone })).then((leave) => navigation.isFocused() && leave(), toastFailure);
    },
  };
}
