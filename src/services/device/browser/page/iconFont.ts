const FILE = new URL(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  import.meta.url,
);

/** Starts before any icon is drawn, so that the first screen is laid out once. */
export function loadIconFont(): void {
  const font = new FontFace('MaterialDesignIcons', `url(${FILE})`, {
    display: 'block',
  });
  document.fonts.add(font);
  // It fails only if the link drops during the very first load.
  font.load().catch(() => {});
}
