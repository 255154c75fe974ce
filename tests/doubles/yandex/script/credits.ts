import { MAPS_URL, TERMS_URL } from "../settings";
import { styled } from "./live";

const CHIP =
  "padding:2px 5px;border-radius:3px;background:#ffffffbf;color:#222";

/** The strip along the bottom edge: a link to the maps, the copyright, the terms and a logo. */
export function createCredits() {
  const strip = styled(
    "div",
    "position:absolute;z-index:5000;inset:auto 4px 5px 8px;display:flex;gap:4px;align-items:center;font:10px Arial,sans-serif;white-space:nowrap",
  );
  strip.dataset.yandexCredits = "";
  strip.innerHTML = `
    <a href="${MAPS_URL}" target="_blank" style="${CHIP};margin-right:auto;text-decoration:none">Open in Maps</a>
    <span style="${CHIP}">© Drawn ground <a href="${TERMS_URL}" target="_blank" style="color:inherit">Terms of use</a></span>
    <b style="${CHIP};font-size:12px">Stand-in</b>`;
  return strip;
}
