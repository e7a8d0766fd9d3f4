/** The page's styles keep their text from being selected, so a press would leave the old selection. */
const CONTROLS = '[role=button], [role=checkbox], [role=radio], [role=tab]';

/** Chromium searches the whole page, several times a tap, for a selection that has been covered. */
export function dropSelectionAtControls(): void {
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof Element && target.matches(CONTROLS)) {
      getSelection()?.removeAllRanges();
    }
  });
}
