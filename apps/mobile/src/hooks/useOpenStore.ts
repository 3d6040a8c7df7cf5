import { useEffect, useState } from "react";
import { StoreHost } from "@/store/StoreHost";
import type { AppStore } from "@/store/types";
import { toast } from "./toast";

interface StoreHolding {
  /** The store of whoever is signed in, or of nobody. Null while it is being read from the device. */
  store: AppStore | null;
  /** Given in its place while another browser tab has it. */
  takeOver: (() => void) | null;
}

const reading: StoreHolding = { store: null, takeOver: null };

export function useOpenStore(): StoreHolding {
  const [holding, setHolding] = useState(reading);
  const [fault, setFault] = useState<unknown>();

  useEffect(() => {
    function takeOver(): void {
      setHolding(reading);
      void host.start({ takeOver: true });
    }
    const host = new StoreHost({
      onStore: (store) => setHolding({ store, takeOver: null }),
      onOpenElsewhere: () => setHolding({ store: null, takeOver }),
      onFault: setFault,
      onWriteFailed: () => toast.error("Couldn’t save on this device. Free up some space."),
    });
    void host.start();
    return () => void host.stop();
  }, []);

  if (fault) throw fault;
  return holding;
}
