import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDialog } from '../../context/DialogContext';
import { focusElement } from '../../utils/accessibility';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { SCREEN_PADDING } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the dialogs of DialogContext one at a time, and resolves each once it has left the screen. */
export function DialogHost() {
  const { t } = useTranslation();
  const { activeDialog } = useDialog();
  const [answer, setAnswer] = useState(null);
  const titleRef = useRef(null);
  if (!activeDialog) return null;

  const { title, message, icon, confirmLabel, cancelLabel, isDestructive } = activeDialog;
  const isOpen = answer?.dialog !== activeDialog;
  const answerDialog = (isConfirmed) => isOpen && setAnswer({ dialog: activeDialog, isConfirmed });
  return (
    <Overlay
      label={title}
      isVisible={isOpen}
      animationIn="fadeIn"
      animationOut="fadeOut"
      onClose={() => answerDialog(false)}
      onModalShow={() => focusElement(titleRef.current)}
      onModalHide={() => activeDialog.closeDialog(Boolean(answer?.isConfirmed))}
      style={{ paddingHorizontal: SCREEN_PADDING, marginBottom: 40 }}
    >
      <View className="shrink overflow-hidden rounded-[28px] border border-border bg-raised">
        <ScrollView contentContainerClassName="gap-2.5 p-5">
          <IconTile
            icon={icon ?? (isDestructive ? 'warning' : 'information-circle')}
            tone={isDestructive ? 'danger' : 'accent'}
            size={52}
          />
          <Text ref={titleRef} isHeading variant="title" className="web:outline-none">
            {title}
          </Text>
          {message && (
            <Text tone="muted" className="mb-2">
              {message}
            </Text>
          )}
          {confirmLabel && (
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => answerDialog(true)}
            />
          )}
          <Button
            label={cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok')}
            variant="secondary"
            onPress={() => answerDialog(false)}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
