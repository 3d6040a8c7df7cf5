import { useEffect, useEffectEvent } from "react";
import { useAppDispatch } from "@/store/hooks";

/** For what a screen holds unsaved when the session ends under it. By the time that it unmounts, nothing is stored. */
export function useBeforeStoreCloses(save: () => unknown): void {
  const dispatch = useAppDispatch();
  const saveLatest = useEffectEvent(save);

  useEffect(
    () =>
      dispatch((_dispatch, _getState, { beforeClose }) => {
        const task = (): unknown => saveLatest();
        beforeClose.add(task);
        return () => void beforeClose.delete(task);
      }),
    [dispatch],
  );
}
