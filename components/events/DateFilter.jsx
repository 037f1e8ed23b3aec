import { formatInstant } from '@kapualj/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRanges } from '../../utils/date-ranges';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { RangeCalendar } from './RangeCalendar';

const formatRange = ({ from, to }) =>
  [...new Set([from, to])].map((day) => formatInstant(day, 'MMM d.')).join(' – ');

/** A chip and its sheet. `onChange` receives either a `presetName` or a `range`, or neither. */
export function DateFilter({ today, presetName, range, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [draftRange, setDraftRange] = useState(range);
  const presetLabel = presetName ? t(`events.ranges.${presetName}`) : t('events.date');

  function openSheet() {
    setDraftRange(range);
    setIsOpen(true);
  }

  function applyChoice(choice) {
    onChange({ presetName: undefined, range: undefined, ...choice });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={range ? formatRange(range) : presetLabel}
        trailingIcon="chevron-down"
        isSelected={Boolean(presetName ?? range)}
        onPress={openSheet}
      />
      <BottomSheet title={t('events.date')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <ChipRow isWrapped>
          {[undefined, ...Object.keys(getPresetRanges(today))].map((name) => (
            <Chip
              key={name ?? 'any'}
              label={t(`events.ranges.${name ?? 'any'}`)}
              isSelected={name === presetName && !draftRange}
              onPress={() => applyChoice({ presetName: name })}
            />
          ))}
        </ChipRow>
        <RangeCalendar today={today} range={draftRange} onChange={setDraftRange} />
        <Button
          label={t(draftRange ? 'events.applyRange' : 'events.chooseRange')}
          isDisabled={!draftRange}
          onPress={() => applyChoice({ range: draftRange })}
        />
      </BottomSheet>
    </>
  );
}
