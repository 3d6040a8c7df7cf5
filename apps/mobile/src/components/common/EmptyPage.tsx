import type { ComponentProps, ReactElement } from "react";
import { EmptyState } from "./EmptyState";
import { ScrollBody } from "./ScrollBody";

/** An `EmptyState` that is a screen's whole body. It scrolls, since large text pushes its button off a small phone. */
export function EmptyPage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollBody className="">
      <EmptyState {...props} />
    </ScrollBody>
  );
}
