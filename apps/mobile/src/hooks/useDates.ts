import { useMemo } from "react";
import { dateFormats, type DateFormats } from "@/format/dates";
import { useUser } from "./useUser";

/** Date formats in the device's locale and the user's time zone. */
export function useDates(): DateFormats {
  const { timezone } = useUser();
  return useMemo(() => dateFormats(timezone), [timezone]);
}
