// Screens and components may not import the HTTP layer, but they do show its errors.
export { asRequestError, isGone, isPassing, type RequestError } from "@/services/api";
