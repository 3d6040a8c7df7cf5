import { fileRefusal } from "@companion/core/assignments/fileRules";
import { useState } from "react";
import { pickFiles } from "@/device/filePickers";
import type { PickedFile } from "@/device/filePickersPort";
import { setPhoto } from "@/services/profile";
import { profileChanged } from "@/store/account";
import { useAppDispatch } from "@/store/hooks";
import { toast } from "../toast";
import { toastFailure } from "../toastFailure";

export interface Photo {
  isSaving: boolean;
  isAccessDenied: boolean;
  choose(): Promise<void>;
  remove(): Promise<void>;
}

export function usePhoto(): Photo {
  const dispatch = useAppDispatch();
  const [isSaving, setSaving] = useState(false);
  const [isAccessDenied, setAccessDenied] = useState(false);

  async function save(file: PickedFile | null): Promise<void> {
    setSaving(true);
    await dispatch(setPhoto(file)).then((user) => dispatch(profileChanged(user)), toastFailure);
    setSaving(false);
  }

  async function choose(): Promise<void> {
    const picked = await pickFiles("photos", 1).catch(() => toast.error("That picture could not be read."));
    setAccessDenied(picked === "denied");
    const file = Array.isArray(picked) ? picked[0] : undefined;
    if (!file) return;
    const refusal = fileRefusal(file);
    if (refusal) toast.error(refusal.message);
    else await save(file);
  }

  return { isSaving, isAccessDenied, choose, remove: () => save(null) };
}
