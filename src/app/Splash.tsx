import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../shared/components';
import { Palette } from '../theme';

interface SplashProps {
  children?: ReactNode;
}

export function Splash({ children = <Logo size={72} /> }: SplashProps) {
  return (
    <View role="main" style={styles.splash}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Palette.page,
  },
});
