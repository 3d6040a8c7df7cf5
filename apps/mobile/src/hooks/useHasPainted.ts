import { useEffect, useState } from "react";
import { afterPaint } from "@/device/afterPaint";

/** False until the first frame is on screen: for holding back what is slow to draw. */
export function useHasPainted(): boolean {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return hasPainted;
}
