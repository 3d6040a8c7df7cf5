import type * as PdfJs from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { PdfPagesProps } from "./viewerProps";

/** Drawn finer than the screen, so that pinching in stays sharp. */
const CANVAS_WIDTH = 1_600;

async function drawPage(pdf: PdfJs.PDFDocumentProxy, number: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement("canvas"), { width: viewport.width, height: viewport.height });
  canvas.style.cssText = "display: block; width: 100%";
  const [{ items }] = await Promise.all([page.getTextContent(), page.render({ canvas, viewport }).promise]);
  // What a canvas holds is read out by screen readers in its place.
  canvas.textContent = items.map((item) => ("str" in item ? item.str : "")).join(" ");
  return canvas;
}

export function PdfPages({ uri, title, page, onPageShown, onFail }: PdfPagesProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const shown = useEffectEvent(onPageShown);
  const failed = useEffectEvent(onFail);

  useEffect(() => {
    let isCurrent = true;
    const loading = import("@/device/pdfjs.web").then(({ getDocument, VerbosityLevel }) =>
      getDocument({ url: uri, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS }),
    );
    loading.then((task) => task.promise).then(setPdf, () => isCurrent && failed());
    return () => {
      isCurrent = false;
      loading.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf) return;
    let isCurrent = true;
    const number = Math.min(page, pdf.numPages);
    drawPage(pdf, number).then(
      (canvas) => {
        if (!isCurrent) return;
        sheet.current?.replaceChildren(canvas);
        sheet.current?.scrollTo(0, 0);
        shown(number, pdf.numPages);
      },
      () => isCurrent && failed(),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, page]);

  if (!pdf) {
    return (
      <View className="flex-1 justify-center">
        <ActivityIndicator size="large" aria-label="Loading" />
      </View>
    );
  }
  const style = { flex: 1, minHeight: 0, overflowY: "auto", display: "grid", alignContent: "safe center" } as const;
  return <div ref={sheet} role="document" aria-label={title} tabIndex={0} style={style} />;
}
