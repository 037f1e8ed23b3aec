import { REPORT_CATEGORIES, REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { CATEGORY_STYLES } from './report-styles';

export function CategoryStep({ control, onComplete }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'category' }).field;

  function selectCategory(category) {
    onChange(category);
    onComplete();
  }

  return REPORT_CATEGORIES.map((category) => (
    <MenuRow
      key={category}
      {...CATEGORY_STYLES[category]}
      label={REPORT_CATEGORY_LABELS[category]}
      description={t(`reports.categoryExamples.${category}`)}
      trailing={category === value ? <Icon name="checkmark-circle" tone="accent" /> : undefined}
      onPress={() => selectCategory(category)}
    />
  ));
}
