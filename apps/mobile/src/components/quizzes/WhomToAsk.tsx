import type { QuizIntro } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";

export function WhomToAsk({ contacts }: Pick<QuizIntro, "contacts">): ReactElement {
  const whom = contacts.map(({ name, email }) => `${name} (${email})`).join(" or ") || "your training administrator";
  return <Notice tone="muted" icon="mail" title="You have used every attempt" message={`For another, ask ${whom}.`} />;
}
