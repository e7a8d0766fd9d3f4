/** In a browser, Pressable answers the space bar only as a button; checkboxes and radios need it too. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key === ' ') {
        event.preventDefault();
        onPress();
      }
    },
  };
}
