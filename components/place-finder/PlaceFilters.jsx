import { PLACE_CATEGORIES } from '@kapualj/domain/places';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { PlaceSearchField } from './PlaceSearchField';

function FilterChips({ selectedCategory, isOpenOnly, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[null, ...PLACE_CATEGORIES].map((category) => (
        <Chip
          key={String(category)}
          label={t(category ? `places.categoryFilters.${category}` : 'map.allCategories')}
          isSelected={selectedCategory === category}
          onPress={() => onChange({ category })}
        />
      ))}
      <Chip
        icon="time"
        label={t('map.openNow')}
        isSelected={isOpenOnly}
        onPress={() => onChange({ isOpenOnly: !isOpenOnly })}
      />
    </ChipRow>
  );
}

export function PlaceFilters({ filters, onChange, isListShown, onToggleView }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <PlaceSearchField query={filters.query} onChange={(query) => onChange({ query })} />
        <IconButton
          icon={isListShown ? 'map' : 'list'}
          label={t(isListShown ? 'map.showMap' : 'map.showList')}
          onPress={onToggleView}
        />
      </View>
      <FilterChips
        selectedCategory={filters.category}
        isOpenOnly={filters.isOpenOnly}
        onChange={onChange}
      />
    </>
  );
}
