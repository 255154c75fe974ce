import pLimit from "p-limit";

/** Reads wait their turn too: a write removes the revision that a read may be about to fetch. */
export const inTurn = pLimit(1);
