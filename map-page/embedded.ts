/** Text that the build puts beside the page's script, where it is neither parsed nor hashed at each start. */
export type EmbeddedName = "shape-worker" | "terrain-worker" | "world-outlines";

export const embeddedText = (name: EmbeddedName) =>
  document.getElementById(name)!.textContent!;
