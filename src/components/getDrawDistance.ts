/**
 * Returns FlashList's `drawDistance`. Every mounted row renders or unmounts when the list's content
 * changes, so few are mounted beyond the viewport until the user scrolls.
 */
export function getDrawDistance(isScrolled: boolean): number {
  return isScrolled ? 250 : 40;
}
