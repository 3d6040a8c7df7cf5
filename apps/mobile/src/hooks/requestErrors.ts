// Screens and components may not import the HTTP layer, but they do show its errors.
export { asRequestError, isPassing, type RequestError } from "@/services/api";
