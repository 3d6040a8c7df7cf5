import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { asRequestError, type RequestError } from "./requestError";

export interface ApiRequest extends Pick<AxiosRequestConfig, "method" | "params" | "headers" | "timeout"> {
  url: string;
  body?: unknown;
}

export interface ReplyMeta {
  status: number;
  etag: string | undefined;
}

export const baseQuery: BaseQueryFn<string | ApiRequest, unknown, RequestError, object, ReplyMeta> = async (
  request,
  { extra, signal },
) => {
  const { body, ...config }: ApiRequest = typeof request === "string" ? { url: request } : request;
  const { client } = extra as { client: AxiosInstance };
  try {
    const { data, status, headers } = await client.request<unknown>({ ...config, data: body, signal });
    return { data, meta: { status, etag: headers.etag as string | undefined } };
  } catch (error) {
    return { error: asRequestError(error) };
  }
};
