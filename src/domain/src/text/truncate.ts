/** Shortens `text` to one line of at most `maxLength` code points, at a space where there is one. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()]
  if (characters.length <= maxLength) return characters.join('')
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .replace(/ \S{0,20}$/, '')}…`
}
