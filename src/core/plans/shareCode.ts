/** Omits the look-alikes 0, O, 1, I and L. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SHARE_CODE_LENGTH = 8;

const SHARE_TEXT_CODE_PATTERN = /(?:dueback:\/\/follow\/|share code:\s*)(\w{4}[ -]?\w{4})/gi;

/** Extracts the canonical code from a typed code, a follow link or a whole share text. */
export function normalizeShareCode(text: string): string {
  // The last match is used because the skipper's notes precede the code in a share text.
  const code = [...text.matchAll(SHARE_TEXT_CODE_PATTERN)].at(-1)?.[1] ?? text;
  return code.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

export function formatShareCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function buildFollowLink(code: string): string {
  return `dueback://follow/${code}`;
}
