import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFieldFocus } from '@/hooks/ui/useFieldFocus';
import { MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { BaseInput } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { isFocused, handleFocus, handleBlur } = useFieldFocus();
  return (
    <View style={styles.container}>
      <BaseInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        isFocused={isFocused}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" tone="faint" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="faint"
          label={t('common.clearSearch')}
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
