import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 100;

/** `label` is the accessible name and, where it fits, the placeholder. */
export function SearchField({ label, value, onChangeText, className = '', ...props }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-2xl border border-border bg-raised pl-4 web:focus-within:border-primary ${className}`}
    >
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 py-2 web:outline-none"
        {...props}
      />
      {value ? (
        <Touchable
          aria-label={t('common.clearSearch')}
          className="h-11 w-11 items-center justify-center"
          onPress={() => onChangeText('')}
        >
          <Icon name="close-circle" tone="muted" />
        </Touchable>
      ) : (
        <View className="w-1" />
      )}
    </View>
  );
}
