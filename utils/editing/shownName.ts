import type { Draft } from "../../types/draft";

/** None while its field is invalid: clearing "Hill" passes through "H", which must not linger. */
export const shownName = ({ name = "", invalid }: Partial<Draft>) =>
  invalid?.name ? "" : name;
