import { customAlphabet } from "nanoid/non-secure";

/** Returns a record id. Ids are unique, not secret, so they need no cryptographic source. */
export const createId: () => string = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 20);
