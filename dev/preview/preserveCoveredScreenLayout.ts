/**
 * On a phone, a screen under another keeps its layout. The web stack sets `display: none` on it,
 * so FlashList measures rows of height 0 and mounts more of them on each render.
 */
export function preserveCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}
