import type { Certificate } from "@companion/core/contracts/certificates";
import type { Loadable } from "@/components/common/QueryView";
import type { RequestError } from "@/services/api";
import { certificatesApi } from "@/services/certificates";
import { useAppSelector } from "@/store/hooks";

const WAITING_FOR_PDF_MS = 5_000;
const notFound: RequestError = { status: 404, code: "not_found", message: "You have no such certificate." };

/** Newest first. It keeps asking while a PDF is still being made. */
export function useCertificates(): Loadable<Certificate[]> {
  const data = useAppSelector(({ savedCertificates }) => savedCertificates.items);
  const pollingInterval = data?.some(({ pdfKey }) => pdfKey === null) ? WAITING_FOR_PDF_MS : 0;
  const { error, isFetching, refetch } = certificatesApi.useCertificatesQuery(undefined, { pollingInterval });
  return { data, error, isFetching, refetch };
}

export function useCertificate(id: string): Loadable<Certificate> {
  const list = useCertificates();
  const data = list.data?.find((certificate) => certificate.id === id);
  return { ...list, data, error: list.error ?? (data || list.isFetching ? undefined : notFound) };
}
