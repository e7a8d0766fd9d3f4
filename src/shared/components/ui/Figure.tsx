import { View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: number;
}

export function Figure({ label, value }: FigureProps) {
  const number = useTranslation().format.number(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${number}`}>
      <Text variant="display">{number}</Text>
      <Text variant="label" isQuiet>
        {label}
      </Text>
    </View>
  );
}
