import type { Operation } from "../operation";

export interface StarPayload {
  enrollmentId: string;
  starred: boolean;
}

const star: Operation<StarPayload> = {
  request: ({ enrollmentId, starred }) => ({
    url: `/enrollments/${enrollmentId}/star`,
    method: "PUT",
    body: { starred },
  }),
  mergeKey: ({ enrollmentId }) => enrollmentId,
};

export const courseOperations = { star };
