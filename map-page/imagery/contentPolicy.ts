import { API_HOSTS, PROVIDER_HOSTS, TELEMETRY_HOST } from "./yandex";

const sources = (hosts: string[]) =>
  hosts.map((host) => `https://${host}`).join(" ");

/** The page's Content-Security-Policy, given the SHA-256 of its own script in base 64. */
export function contentPolicy(scriptHash: string) {
  const hosts = sources(PROVIDER_HOSTS);
  return [
    "default-src 'none'",
    // The provider compiles its templates with eval, and loads some tile data as scripts.
    `script-src 'sha256-${scriptHash}' 'unsafe-eval' ${hosts}`,
    `style-src 'unsafe-inline' blob: ${hosts}`,
    `img-src data: blob: ${hosts}`,
    `connect-src ${hosts}`,
    `font-src data: ${hosts}`,
    `frame-src ${sources(API_HOSTS)}`,
    "worker-src blob:",
    "base-uri 'none'",
    "form-action 'none'",
    "upgrade-insecure-requests",
  ].join("; ");
}

/** A source missing from the policy looks like being offline, so each one is reported, once. */
export function watchBlockedHosts(
  report: (host: string, directive: string) => void,
) {
  const known = new Set([TELEMETRY_HOST]);
  document.addEventListener(
    "securitypolicyviolation",
    ({ blockedURI, effectiveDirective }) => {
      // Otherwise it is a word, such as "inline" or "blob".
      const host = blockedURI.includes("://")
        ? new URL(blockedURI).hostname
        : blockedURI;
      if (known.has(host)) return;
      known.add(host);
      report(host, effectiveDirective);
    },
  );
}
