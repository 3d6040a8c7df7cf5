import axios from "axios";
import type { PostFile } from "./uploadPort";

export const postFile: PostFile = async ({ url, headers, file, signal, onPercent }) => {
  const { status, data } = await axios.postForm<string>(
    url,
    { file: file.source },
    {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onPercent(100 * progress),
    },
  );
  return { status, body: data };
};
