import type { Locator } from '@playwright/test';

/** Scrolls the last match of `locator` to the top of its scroll container. */
export function scrollToTop(locator: Locator) {
  return locator.last().evaluate((element) => {
    element.style.scrollMarginTop = '12px';
    element.scrollIntoView();
  });
}
