import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusElement } from '../../utils/accessibility';
import { IconButton } from './IconButton';
import { SCREEN_PADDING } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** iOS presents one modal at a time, so `children` must not open a dialog or a picker. */
export function BottomSheet({ title, isVisible, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const titleRef = useRef(null);
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onModalShow={() => focusElement(titleRef.current)}
      style={{ justifyContent: 'flex-end' }}
    >
      <View className="shrink rounded-t-[28px] border border-border bg-background">
        <View
          className="flex-row items-center gap-3 py-3.5"
          style={{ paddingHorizontal: SCREEN_PADDING }}
        >
          <Text ref={titleRef} isHeading variant="heading" className="flex-1 web:outline-none">
            {title}
          </Text>
          <IconButton isCompact icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: 8,
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: insets.bottom + SCREEN_PADDING,
          }}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
