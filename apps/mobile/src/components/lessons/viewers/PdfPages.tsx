import { useEffect, useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, Linking } from "react-native";
import BlobUtil from "react-native-blob-util";
import Pdf, { type PdfRef } from "react-native-pdf";
import { opensOutside } from "./linkRules";
import type { PdfPagesProps } from "./viewerProps";

const fill = { flex: 1, backgroundColor: "transparent" };

export function PdfPages({ uri, title, page, onPageShown, onFail }: PdfPagesProps): ReactElement {
  const pdf = useRef<PdfRef>(null);
  // Android reloads the document when a prop changes, so later pages are turned to by command.
  const [firstPage] = useState(page);
  const shownPage = useRef(page);
  const [cachedPath, setCachedPath] = useState<string>();

  useEffect(() => {
    if (page !== shownPage.current) pdf.current?.setPage(page);
  }, [page]);

  // The library keeps a copy of every address that it opens, and ours differ each time.
  useEffect(() => {
    if (cachedPath) return () => void BlobUtil.fs.unlink(cachedPath).catch(() => undefined);
  }, [cachedPath]);

  function show(shown: number, pageCount: number): void {
    shownPage.current = shown;
    onPageShown(shown, pageCount);
  }

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      page={firstPage}
      horizontal
      enablePaging
      trustAllCerts={false}
      style={fill}
      {...{ accessibilityLabel: title }}
      renderActivityIndicator={() => <ActivityIndicator size="large" />}
      onLoadComplete={(pageCount, path) => {
        if (!uri.startsWith("file:")) setCachedPath(path);
        // A document of one page never changes page.
        show(Math.min(shownPage.current, pageCount), pageCount);
      }}
      onPageChanged={show}
      onPressLink={(url) => opensOutside(url) && void Linking.openURL(url).catch(() => undefined)}
      onError={onFail}
    />
  );
}
