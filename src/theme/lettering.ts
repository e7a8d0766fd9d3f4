import type { TextStyle } from 'react-native';

export const Lettering = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
