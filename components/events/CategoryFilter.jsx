import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCachedResource } from '../../hooks/useCachedResource';
import { EVENT_CATEGORIES } from '../../services/api-resources';
import { BottomSheet } from '../ui/BottomSheet';
import { Chip } from '../ui/Chip';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ResourceView } from '../ui/ResourceView';

function CategoryChoices({ category, onChoose }) {
  const { t } = useTranslation();
  const resource = useCachedResource(EVENT_CATEGORIES.path, EVENT_CATEGORIES);
  return (
    <ResourceView resource={resource}>
      {({ items }) => (
        <View role="radiogroup" aria-label={t('events.category')} className="gap-2">
          {[undefined, ...items].map((name) => (
            <ChoiceRow
              key={name ?? ''}
              label={name ?? t('events.anyCategory')}
              isChecked={name === category}
              onPress={() => onChoose(name)}
            />
          ))}
        </View>
      )}
    </ResourceView>
  );
}

export function CategoryFilter({ category, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseCategory(name) {
    onChange({ category: name });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={category ?? t('events.category')}
        trailingIcon="chevron-down"
        isSelected={Boolean(category)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={t('events.category')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <CategoryChoices category={category} onChoose={chooseCategory} />
      </BottomSheet>
    </>
  );
}
