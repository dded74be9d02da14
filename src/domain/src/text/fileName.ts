/** File systems allow 255 bytes, and an Arabic letter takes two. The rest is for an extension. */
const MAX_NAME_BYTES = 200
const FALLBACK_NAME = 'Tadween'

/** A file name, without its extension, that iOS, Android, Windows and mail clients all accept. */
export function toSafeFileName(text: string): string {
  const characters = Array.from(
    text
      .replace(/\p{Cf}/gu, '')
      .replace(/[\\/]/g, '-')
      .replace(/[\p{Cc}\p{Cs}:*?"<>|%#\s]+/gu, ' ')
  ).slice(0, MAX_NAME_BYTES)
  while (new TextEncoder().encode(characters.join('')).length > MAX_NAME_BYTES) characters.pop()
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_NAME
}
