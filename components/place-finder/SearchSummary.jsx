import { searchStreets } from '@kapualj/domain/streets';
import { useTranslation } from 'react-i18next';
import { useStreetIndex } from '../../hooks/useStreetIndex';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const MIN_STREET_QUERY_LENGTH = 3;
const MAX_STREET_COUNT = 3;

/** Under the search field: how many places match, and the streets that do. */
export function SearchSummary({ query, resultCount, onShowList, onAddressPress }) {
  const { t } = useTranslation();
  const streets = useStreetIndex();
  const addresses =
    streets && query.length >= MIN_STREET_QUERY_LENGTH
      ? searchStreets(streets, query, MAX_STREET_COUNT)
      : [];
  return (
    <ChipRow>
      {(resultCount > 0 || addresses.length === 0) && (
        <Chip
          icon="list"
          label={
            resultCount > 0 ? t('map.resultCount', { total: resultCount }) : t('map.empty.title')
          }
          onPress={onShowList}
        />
      )}
      {addresses.map(({ label, position, hasHouseNumber }) => (
        <Chip
          key={label}
          icon="trail-sign"
          label={hasHouseNumber ? t('map.approximateAddress', { address: label }) : label}
          onPress={() => onAddressPress(position)}
        />
      ))}
    </ChipRow>
  );
}
