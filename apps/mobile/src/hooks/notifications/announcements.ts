import type { List } from "@companion/core/contracts/common";
import { newAnnouncement, type Announcement, type TaughtCourse } from "@companion/core/contracts/notifications";
import { useState } from "react";
import { z } from "zod";
import type { Loadable } from "@/components/common/QueryView";
import { newId } from "@/device/newId";
import { notificationsApi } from "@/services/notifications";
import { toast } from "../toast";
import { useAppNavigation } from "../useAppNavigation";
import { useDraft, type Draft } from "../useDraft";

const announcementForm = newAnnouncement.omit({ id: true }).extend({ courseId: z.string().min(1, "Choose a course") });

export function useAnnouncement(id: string): Loadable<Announcement> {
  const query = notificationsApi.useAnnouncementQuery(id);
  return { ...query, data: query.currentData };
}

export function useTaughtCourses(): Loadable<List<TaughtCourse>> {
  return notificationsApi.useTaughtCoursesQuery(undefined);
}

export function useAnnouncementDraft(courseId = ""): Draft<z.infer<typeof announcementForm>> {
  const navigation = useAppNavigation();
  // The server takes a known id for a repeat, so a text that was edited after a lost reply needs another.
  const [idsByText] = useState(() => new Map<string, string>());
  const [announce] = notificationsApi.useAnnounceMutation();
  const initial = { courseId, title: "", body: "" };
  return useDraft({ schema: announcementForm, initial, keptAs: `announcement/${courseId}` }, async (text) => {
    const written = JSON.stringify(text);
    const id = idsByText.get(written) ?? newId();
    idsByText.set(written, id);
    const sent = await announce({ ...text, id }).unwrap();
    toast.success(`Sent to everyone on ${sent.courseTitle}`);
    return () => navigation.replace("Announcement", { announcementId: id });
  });
}
