import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

export function TransportAttribution() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" className="text-center">
      {t('transport.attribution')}
    </Text>
  );
}
