import { useWindowDimensions } from 'react-native';
import { Size } from '../../theme';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= Size.desk;
}
