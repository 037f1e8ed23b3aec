import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton';
import { SCREEN_PADDING } from '../ui/layout';

export function BrowserToolbar({ canGoBack, onBack, onReload, onOpenExternally }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-row justify-between border-t border-border pt-2"
      style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottom + 8 }}
    >
      <IconButton
        isCompact
        icon="arrow-back"
        label={t('browser.back')}
        isDisabled={!canGoBack}
        onPress={onBack}
      />
      <IconButton isCompact icon="refresh" label={t('browser.reload')} onPress={onReload} />
      <IconButton
        isCompact
        icon="open-outline"
        label={t('browser.openExternally')}
        onPress={onOpenExternally}
      />
    </View>
  );
}
