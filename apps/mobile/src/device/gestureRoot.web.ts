// A browser needs no root for gestures, and the library would add to the first download.
export { Fragment as GestureRoot } from "react";
