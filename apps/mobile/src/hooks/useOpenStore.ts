import { useEffect, useState } from "react";
import { StoreHost } from "@/store/StoreHost";
import type { AppStore } from "@/store/types";
import { toast } from "./toast";

/** The store of whoever is signed in, or of nobody. Null while it is being read from the device. */
export function useOpenStore(): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  const [fault, setFault] = useState<unknown>();

  useEffect(() => {
    const host = new StoreHost({
      onStore: setStore,
      onFault: setFault,
      onWriteFailed: () => toast.error("Couldn’t save on this device. Free up some space."),
    });
    void host.start();
    return () => void host.stop();
  }, []);

  if (fault) throw fault;
  return store;
}
