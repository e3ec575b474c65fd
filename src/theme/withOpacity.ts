/** Returns `hexColor` (#RRGGBB) with an alpha channel of `opacity` (0 to 1). */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
