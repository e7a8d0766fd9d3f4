import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Palette, Size, Space, Surfaces } from '../../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const ICON_ROOM = Size.touch - Space.xs;

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBar({ label, value, onChangeText }: SearchBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={Palette.outline}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, value !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="magnify" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: { ...Surfaces.input, paddingLeft: ICON_ROOM },
  clearable: { paddingRight: ICON_ROOM },
  lens: { position: 'absolute', left: Space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
