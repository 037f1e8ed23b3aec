import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../utils/navigation';
import { IconButton } from './IconButton';

export function BackButton({ onPress = navigateBack }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onPress()} />;
}
