import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { DraftForm } from "@/components/common/DraftForm";
import { EmptyPage } from "@/components/common/EmptyPage";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TextField } from "@/components/common/TextField";
import { CourseChooser } from "@/components/notifications/CourseChooser";
import { useAnnouncementDraft, useTaughtCourses } from "@/hooks/notifications/announcements";
import type { ScreenProps } from "@/navigation/routes";

export function ComposeAnnouncementScreen({ route }: ScreenProps<"ComposeAnnouncement">): ReactElement {
  const courses = useTaughtCourses();
  const draft = useAnnouncementDraft(route.params?.courseId);
  return (
    <Screen>
      <DetailHeader title="New announcement" exit="close" />
      <QueryView query={courses}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyPage
              icon="megaphone"
              title="No courses to announce to"
              message="Ask your administrator to name you as an instructor of a course."
            />
          ) : (
            <DraftForm draft={draft} sendLabel="Send">
              <CourseChooser courses={items} field={draft.field("courseId")} />
              <TextField label="Title" {...draft.field("title")} {...draft.returnTo("body")} />
              <TextField label="Message" multiline {...draft.field("body")} />
            </DraftForm>
          )
        }
      </QueryView>
    </Screen>
  );
}
