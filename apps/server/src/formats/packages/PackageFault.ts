import { UnreadableFile } from "../unreadableFile";

/** Why a package cannot be used, as a sentence for the person who is publishing it. */
export class PackageFault extends UnreadableFile {}
