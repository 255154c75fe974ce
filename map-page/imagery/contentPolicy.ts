import { PROVIDER_HOSTS, TELEMETRY_HOSTS } from "./yandex";

/** The page's Content-Security-Policy, given the SHA-256 of its own script in base 64. */
export function contentPolicy(scriptHash: string) {
  const hosts = PROVIDER_HOSTS.map((host) => `https://${host}`).join(" ");
  return [
    "default-src 'none'",
    // The provider compiles its templates with eval, and loads some tile data as scripts.
    `script-src 'sha256-${scriptHash}' 'unsafe-eval' ${hosts}`,
    `style-src 'unsafe-inline' blob: ${hosts}`,
    `img-src data: blob: ${hosts}`,
    `connect-src ${hosts}`,
    "base-uri 'none'",
    "form-action 'none'",
    "upgrade-insecure-requests",
  ].join("; ");
}

/** A host missing from the policy looks like being offline, so each one is reported, once. */
export function watchBlockedHosts(report: (host: string) => void) {
  const known = new Set(TELEMETRY_HOSTS);
  document.addEventListener("securitypolicyviolation", ({ blockedURI }) => {
    // Otherwise it is a word, such as "inline" or "blob".
    const host = blockedURI.includes("://") && new URL(blockedURI).hostname;
    if (!host || known.has(host)) return;
    known.add(host);
    report(host);
  });
}
