/** Chromium searches the whole page, several times a tap, for a caret that is no longer in view. */
export function dropStrayCarets(): void {
  document.addEventListener('focusin', ({ target }) => {
    const selection = getSelection();
    const isForTyping = (target as Element).matches('input, textarea');
    if (!isForTyping && selection?.type === 'Caret') {
      selection.removeAllRanges();
    }
  });
}
