import type { ViewStyle } from 'react-native';

/** After `display: none`, a browser lays a whole list out again on the way back to it. */
export const coveredStyle = CSS.supports('content-visibility', 'hidden')
  ? ({ contentVisibility: 'hidden' } as ViewStyle)
  : undefined;
