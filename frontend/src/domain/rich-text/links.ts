// The host must come straight after the slashes: "https://bank.example@evil.example" is refused.
const WEB_ADDRESS = /^https?:\/\/[^\s/?#@\\]+(?:[/?#]\S*)?$/i;
const BARE_ADDRESS = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?'"’”)\]])/i;

/** Whether a link may be opened. Only http and https ever are. */
export const isWebAddress = (href: unknown): href is string =>
  typeof href === 'string' && WEB_ADDRESS.test(href);

/** What the user typed as a link, with https:// where they left it out. */
export function toWebAddress(typed: string): string | undefined {
  const text = typed.trim();
  const href = /^[^\s/:]+\.[^\s/:]+(?::\d+)?(?:\/|$)/.test(text)
    ? `https://${text}`
    : text;
  return isWebAddress(href) ? href : undefined;
}

/** Plain text in runs, with the addresses in it apart. */
export const splitAddresses = (text: string): string[] =>
  text.split(BARE_ADDRESS).filter(Boolean);
