import { addListener } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { coursesApi } from "@/services/courses";
import { runDownloads } from "@/store/downloads/runDownloads";
import { selectCoursesAwaitingUnlock } from "@/store/downloads/selectors";
import { downloadStopped } from "@/store/downloads/slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { toast } from "../toast";

/** Keeps downloads going, whichever screen is open. */
export function useDownloadRunner(): void {
  const dispatch = useAppDispatch();
  const awaitingUnlock = useAppSelector(selectCoursesAwaitingUnlock, shallowEqual);

  useEffect(() => {
    void dispatch(runDownloads());
    dispatch(
      addListener({
        actionCreator: downloadStopped,
        effect: ({ payload: { failure } }) => void (failure?.kind === "space" && toast.error(failure.message)),
      }),
    );
  }, [dispatch]);

  // A fresh outline is what tells that a locked lesson has opened.
  useEffect(() => {
    const watches = awaitingUnlock.map((courseId) => dispatch(coursesApi.endpoints.course.initiate(courseId)));
    return () => watches.forEach((watch) => watch.unsubscribe());
  }, [awaitingUnlock, dispatch]);
}
