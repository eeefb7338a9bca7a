/** Longer text is no address, and would exceed the URL limit of some servers. */
export const MAX_SEARCH_TEXT_LENGTH = 120;
const MIN_SEARCH_TEXT_LENGTH = 2;

/** Collapses whitespace, composes accents, and cuts at MAX_SEARCH_TEXT_LENGTH code points. */
export function normalizeSearchText(typedText: string): string {
  return Array.from(typedText.normalize('NFC').replace(/\s+/g, ' ').trim())
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .join('')
    .trim();
}

export function isSearchable(normalizedText: string): boolean {
  return normalizedText.length >= MIN_SEARCH_TEXT_LENGTH;
}
