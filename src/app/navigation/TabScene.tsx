import { useMemo, type ComponentType } from 'react';
import { Scene } from './Scene';

interface TabSceneProps {
  screen: ComponentType;
}

export function TabScene({ screen: Screen }: TabSceneProps) {
  const content = useMemo(() => <Screen />, [Screen]);
  return <Scene role="main">{content}</Scene>;
}
