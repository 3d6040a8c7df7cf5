import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { PdfPages } from "./viewers/PdfPages";

interface PdfReaderProps {
  /** A signed link or a download. To change it, mount the reader again. */
  uri: string;
  title: string;
  startPage?: number;
  onPageShown?(page: number): void;
  onFail(): void;
}

/** Fills its parent. A document of one page has no pager. */
export function PdfReader({ uri, title, startPage = 1, onPageShown, onFail }: PdfReaderProps): ReactElement {
  const [page, setPage] = useState(startPage);
  const [pageCount, setPageCount] = useState(0);

  function follow(shown: number, count: number): void {
    setPage(shown);
    setPageCount(count);
    onPageShown?.(shown);
  }

  return (
    <View className="flex-1">
      <View className="flex-1 bg-surface">
        <PdfPages uri={uri} title={title} page={page} onPageShown={follow} onFail={onFail} />
      </View>
      {pageCount > 1 && (
        <View className="flex-row items-center justify-between gap-3 px-4 py-2">
          <IconButton
            icon="chevron-back"
            label="Previous page"
            disabled={page <= 1}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="secondaryStrong" aria-live="polite">
            Page {page} of {pageCount}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next page"
            disabled={page >= pageCount}
            onPress={() => setPage(page + 1)}
          />
        </View>
      )}
    </View>
  );
}
