import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../ui/SearchField';

/** A keystroke renders this field alone; the results follow in an interruptible transition. */
export function PlaceSearchField({ query, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useOptimistic(query);
  function handleChange(newText) {
    startTransition(() => {
      setText(newText);
      onChange(newText);
    });
  }
  return (
    <SearchField
      label={t('map.search')}
      value={text}
      onChangeText={handleChange}
      className="flex-1"
    />
  );
}
