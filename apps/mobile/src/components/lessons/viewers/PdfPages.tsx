import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import BlobUtil from "react-native-blob-util";
import Pdf, { type PdfRef } from "react-native-pdf";
import { openOutside } from "./linkRules";
import type { PdfPagesProps } from "./viewerProps";

const fill = { flex: 1, backgroundColor: "transparent" };

export function PdfPages({ uri, title, page, onPageShown, onFail }: PdfPagesProps): ReactElement {
  const pdf = useRef<PdfRef>(null);
  // Android reloads the document when a prop changes, so later pages are turned to by command.
  const [startPage] = useState(page);
  const askedPage = useRef(page);
  const shownPage = useRef(page);
  const hasReachedStart = useRef(false);
  const [cachedPath, setCachedPath] = useState<string>();

  function turnTo(wanted: number): void {
    askedPage.current = wanted;
    pdf.current?.setPage(wanted);
  }

  useLayoutEffect(() => {
    if (page !== shownPage.current) turnTo(page);
  }, [page]);

  // The library keeps a copy of every address that it opens, and ours differ each time.
  useEffect(() => {
    if (cachedPath) return () => void BlobUtil.fs.unlink(cachedPath).catch(() => undefined);
  }, [cachedPath]);

  function show(shown: number, pageCount: number): void {
    shownPage.current = shown;
    onPageShown(shown, pageCount);
  }

  function onPageChanged(shown: number, pageCount: number): void {
    // iOS passes by the first page on its way to the one that it was asked to open.
    hasReachedStart.current ||= shown > 1 || askedPage.current === 1;
    if (hasReachedStart.current) show(shown, pageCount);
  }

  /** When its size changes, as on turning the phone, iOS goes back to the page that it was last asked for. */
  function keepPage(): void {
    if (shownPage.current !== askedPage.current) turnTo(shownPage.current);
  }

  return (
    <View style={fill} onLayout={keepPage}>
      <Pdf
        ref={pdf}
        source={{ uri }}
        page={startPage}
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
        onPageChanged={onPageChanged}
        onPressLink={openOutside}
        onError={onFail}
      />
    </View>
  );
}
