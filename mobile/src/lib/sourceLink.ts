/** Captures the host. A URL can contain a pair of parentheses, and can stand inside one. */
const URL_PATTERN = /https?:\/\/([\w.-]+)\/(?:[^\s()]|\([^\s()]*\))*/;

interface SourceLink {
  textBefore: string;
  url: string;
  host: string;
  textAfter: string;
}

/** Splits the citation or credit `source` at its first URL. Returns undefined if it has none. */
export function findSourceLink(source: string): SourceLink | undefined {
  const match = URL_PATTERN.exec(source);
  if (match === null) {
    return undefined;
  }
  const [matchedText, host = ''] = match;
  const url = matchedText.replace(/[.,;]$/, '');
  return {
    textBefore: source.slice(0, match.index),
    url,
    host,
    textAfter: source.slice(match.index + url.length),
  };
}

/** Replaces the first URL in `source` with its host. */
export function shortenSource(source: string): string {
  const link = findSourceLink(source);
  return link ? link.textBefore + link.host + link.textAfter : source;
}
