import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { RetryBanner } from "@/components/common/RetryBanner";
import { isPassing } from "@/hooks/requestErrors";
import type { SignIn } from "@/hooks/useSignIn";

export function SignInNotice({ step }: Pick<SignIn, "step">): ReactElement | null {
  switch (step.kind) {
    case "expired":
      return <Notice tone="warning" title="Session expired" message="Sign in again to carry on." />;
    case "working":
      return step.way === "openLink" ? <Notice icon="link" message="Signing you in with your link…" /> : null;
    case "linkSent":
      return (
        <Notice
          tone="success"
          icon="mail"
          title="Check your email"
          message={`If ${step.email} has an account, a sign-in link is on its way. It works once, for 15 minutes.`}
        />
      );
    case "failed":
      if (isPassing(step.error)) return <RetryBanner error={step.error} onRetry={step.retry} />;
      return <Notice tone="danger" message={step.error.message} />;
    default:
      return null;
  }
}
