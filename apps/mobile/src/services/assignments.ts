import type { Assignment, AssignmentDeadline, DraftRequest, UploadedFile } from "@companion/core/contracts/assignments";
import type { List } from "@companion/core/contracts/common";
import type { ApiRequest } from "@/api/baseQuery";
import { sendFile, type Transfer } from "@/api/sendFile";
import type { AppThunk } from "@/store/types";
import { api } from "./api";

const pathOf = (id: string): string => `/assignments/${encodeURIComponent(id)}`;

export type SubmissionChange = ({ action: "draft" } & DraftRequest) | { action: "submit" | "withdraw" };

function requestFor(id: string, change: SubmissionChange): ApiRequest {
  return change.action === "draft"
    ? { url: `${pathOf(id)}/submission`, method: "PUT", body: { files: change.files } }
    : { url: `${pathOf(id)}/${change.action}`, method: "POST", body: {} };
}

export const assignmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    assignment: build.query<Assignment, string>({ query: pathOf, providesTags: ["Progress"] }),
    assignmentDeadlines: build.query<List<AssignmentDeadline>, undefined>({
      query: () => "/assignments",
      providesTags: ["Progress"],
    }),
    changeSubmission: build.mutation<Assignment, { id: string; change: SubmissionChange }>({
      query: ({ id, change }) => requestFor(id, change),
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(assignmentsApi.util.updateQueryData("assignment", id, () => reply.data));
      },
      // After a refusal too, which often means that the work was graded or changed on another device.
      invalidatesTags: ["Progress"],
    }),
  }),
});

export const changeSubmission =
  (id: string, change: SubmissionChange): AppThunk<Promise<Assignment>> =>
  (dispatch) =>
    dispatch(assignmentsApi.endpoints.changeSubmission.initiate({ id, change }, { track: false })).unwrap();

/** Starts from the draft that the server holds now, which may have grown during a long upload. */
const editDraft =
  (id: string, edit: (files: UploadedFile[]) => UploadedFile[]): AppThunk<Promise<Assignment>> =>
  async (dispatch, _getState, { client }) => {
    const { submission } = (await client.get<Assignment>(pathOf(id))).data;
    return dispatch(changeSubmission(id, { action: "draft", files: edit(submission?.files ?? []) }));
  };

export const attachFile =
  (id: string, transfer: Transfer): AppThunk<Promise<Assignment>> =>
  async (dispatch, _getState, context) => {
    const path = `/uploads?name=${encodeURIComponent(transfer.file.name)}`;
    const uploaded = await sendFile<UploadedFile>(path, transfer, context);
    return dispatch(editDraft(id, (files) => [...files, uploaded]));
  };

export const detachFile = (id: string, key: string): AppThunk<Promise<Assignment>> =>
  editDraft(id, (files) => files.filter((file) => file.key !== key));
