import type { Page } from '@playwright/test';

/** A browser ignores the system text size, so the capture enlarges the text itself. */
export function scaleText(fontScale: number) {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  ]
    .filter((element) => !element.dataset.scaled)
    .filter((element) => !element.closest('[aria-hidden="true"], [role="tablist"]'));
  const styles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  // Like Android's nonlinear scaling, this leaves text that is already large.
  for (const { element, fontSize, lineHeight } of styles.filter((style) => style.fontSize < 26)) {
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * fontScale}px`;
    element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
}

/** Saves a screenshot once two in a row are equal, so that no transition is caught midway. */
export async function captureScreen(page: Page, path: string, fontScale: number) {
  const maxAttempts = 6;
  await page.evaluate(() => document.fonts.ready);

  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < maxAttempts; attempt++) {
    if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
