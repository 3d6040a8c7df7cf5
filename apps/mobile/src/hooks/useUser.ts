import type { User } from "@companion/core/contracts/accounts";
import { selectUser } from "@/store/account";
import { useAppSelector } from "@/store/hooks";

/** Whoever is signed in. */
export function useUser(): User {
  return useAppSelector(selectUser);
}
