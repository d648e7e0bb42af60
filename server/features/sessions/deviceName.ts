import Bowser from 'bowser';

// The header is client input, and the parser copies parts of an unknown one into its result.
const MAX_USER_AGENT_LENGTH = 200;

/** For example "Chrome on Windows". Undefined when the header names neither. */
export function describeUserAgent(userAgent?: string): string | undefined {
  if (!userAgent) return undefined;
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return [browser.name, os.name].filter(Boolean).join(' on ') || undefined;
}
