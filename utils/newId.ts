import { customAlphabet } from "nanoid/non-secure";

const randomId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 16);

/** Safe in a route and in a storage key. */
export const newId = (): string => randomId();
