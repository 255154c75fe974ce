import { strFromU8 } from "fflate";

/** Enough of a file's start to tell its kind. */
export const HEAD_BYTES = 64;

const SIGNATURES = [
  ["gzip", /^\x1f\x8b\x08/],
  ["zip", /^PK(\x03\x04|\x05\x06|\x07\x08)/],
  ["tiff", /^(II[*+]\0|MM\0[*+])/],
  ["webPage", /^\s*<(!doctype|html|\?xml)/i],
] as const;

export type FileKind = (typeof SIGNATURES)[number][0];

/** What a file's first bytes say that it is, whatever its name says. */
export function kindOf(head: Uint8Array): FileKind | undefined {
  const latin1 = strFromU8(head.subarray(0, HEAD_BYTES), true);
  return SIGNATURES.find(([, signature]) => signature.test(latin1))?.[0];
}
