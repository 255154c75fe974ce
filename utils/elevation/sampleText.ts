// Samples cross to the map page as base 64. Both ends are on one device, so they agree on byte order.

/** Few enough for one call's arguments. */
const CHUNK_BYTES = 8192;

/** Takes no step of script for each sample, which Hermes would be slow at. */
export function encodeSamples({ buffer, byteOffset, byteLength }: Int16Array) {
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  let binary = "";
  for (let start = 0; start < byteLength; start += CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    binary += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return btoa(binary);
}

export function decodeSamples(text: string) {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return new Int16Array(bytes.buffer);
}
