/** Counts code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Keeps the first `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}
