import { countRefusal, fileRefusal } from "@companion/core/assignments/fileRules";
import type { Assignment } from "@companion/core/contracts/assignments";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { pickFiles } from "@/device/filePickers";
import type { FileSource, PickedFile } from "@/device/filePickersPort";
import { newId } from "@/device/newId";
import { attachFile } from "@/services/assignments";
import { useAppDispatch } from "@/store/hooks";
import { asRequestError } from "../requestErrors";
import { toast } from "../toast";

/** A picked file that is not on the draft yet. */
export interface PendingFile {
  id: string;
  file: PickedFile;
  percent: number;
  failure: string | null;
  stopper: AbortController;
}

export interface Attaching {
  pending: PendingFile[];
  isUploading: boolean;
  /** Why some of the last pick was left out. */
  refusals: string[];
  isAccessDenied: boolean;
  pick(from: FileSource): Promise<void>;
  retry(pending: PendingFile): Promise<void>;
  drop(pending: PendingFile): void;
}

function sortOut(picked: PickedFile[], held: number, maxFiles: number): { taken: PickedFile[]; refusals: string[] } {
  const taken: PickedFile[] = [];
  const refusals: string[] = [];
  for (const file of picked) {
    const tooMany = countRefusal(held + taken.length + 1, maxFiles);
    const refusal = fileRefusal(file)?.message ?? (tooMany && `“${file.name}” was left out. ${tooMany.message}`);
    if (refusal) refusals.push(refusal);
    else taken.push(file);
  }
  return { taken, refusals };
}

function queued(file: PickedFile): PendingFile {
  return { id: newId(), file, percent: 0, failure: null, stopper: new AbortController() };
}

/** Files go up one at a time and each joins the draft as it arrives, so one that fails costs none of the others. */
export function useAttaching({ id, maxFiles, submission }: Assignment): Attaching {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [pending, setPending] = useState<PendingFile[]>([]);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [isAccessDenied, setAccessDenied] = useState(false);

  function update(one: PendingFile, changes: Partial<PendingFile>): void {
    setPending((all) => all.map((other) => (other.id === one.id ? { ...other, ...changes } : other)));
  }

  function drop(one: PendingFile): void {
    one.stopper.abort();
    setPending((all) => all.filter((other) => other.id !== one.id));
  }

  async function send(one: PendingFile): Promise<void> {
    const { file, stopper } = one;
    const onPercent = (percent: number): void => update(one, { percent });
    update(one, { percent: 0, failure: null });
    await dispatch(attachFile(id, { file, signal: stopper.signal, onPercent })).then(
      () => drop(one),
      (error: unknown) => {
        const { status, message } = asRequestError(error);
        update(one, { failure: status === 0 ? "Connection needed" : message });
        if (!stopper.signal.aborted && !navigation.isFocused()) toast.error(`“${file.name}” was not attached.`);
      },
    );
  }

  async function pick(from: FileSource): Promise<void> {
    const held = (submission?.files.length ?? 0) + pending.length;
    const picked = await pickFiles(from, maxFiles - held).catch(() => null);
    setAccessDenied(picked === "denied");
    if (picked === "denied") return;
    if (picked === null) return setRefusals(["Those files could not be read. Check that they are on this device."]);

    const sorted = sortOut(picked, held, maxFiles);
    const added = sorted.taken.map(queued);
    setRefusals(sorted.refusals);
    setPending((all) => [...all, ...added]);
    for (const one of added) await send(one);
  }

  const isUploading = pending.some(({ failure }) => failure === null);
  return { pending, isUploading, refusals, isAccessDenied, pick, retry: send, drop };
}
