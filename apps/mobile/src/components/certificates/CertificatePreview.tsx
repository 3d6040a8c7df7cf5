import type { ReactElement } from "react";
import { View } from "react-native";
import { QueryView } from "@/components/common/QueryView";
import { PdfReader } from "@/components/lessons/PdfReader";
import { usePreviewLink } from "@/hooks/certificates/usePreviewLink";

/** A4 on its side. */
const page = { aspectRatio: 297 / 210 };

export function CertificatePreview({ pdfKey, title }: { pdfKey: string; title: string }): ReactElement {
  const link = usePreviewLink(pdfKey);
  const hasFailed = link.data === undefined && Boolean(link.error) && !link.isFetching;
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card" style={hasFailed ? undefined : page}>
      <QueryView query={link}>{(uri) => <PdfReader key={uri} uri={uri} title={title} onFail={link.fail} />}</QueryView>
    </View>
  );
}
