import { asRequestError } from "./requestErrors";
import { toast } from "./toast";

/** For an action that has no place on the screen to say why it failed. */
export function toastFailure(error: unknown): void {
  toast.error(asRequestError(error).message);
}
