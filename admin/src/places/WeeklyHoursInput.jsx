import { WEEKDAYS_FROM_MONDAY } from '@kapualj/domain/opening-hours';
import AddIcon from '@mui/icons-material/AddRounded';
import RemoveIcon from '@mui/icons-material/CloseRounded';
import { Button, IconButton, Stack, TextField, Typography } from '@mui/material';
import { useInput } from 'react-admin';
import { ActionRow } from '../ui/ActionRow.jsx';
import { WEEKDAY_NAMES } from './place-display.js';
import { normalizeTimes } from './typed-time.js';

const MONDAY = 1;
const TIME_LABELS = { open: 'Nyit', close: 'Zár' };
const COPY_ACTIONS = [
  { label: 'Hétfő másolása a hétköznapokra', weekdays: WEEKDAYS_FROM_MONDAY.slice(0, 5) },
  { label: 'Hétfő másolása minden napra', weekdays: WEEKDAYS_FROM_MONDAY },
];

function IntervalFields({ interval, errors, onChange, onBlur, onRemove }) {
  return (
    <Stack direction="row" spacing={1} useFlexGap sx={{ alignItems: 'flex-start' }}>
      {Object.entries(TIME_LABELS).map(([key, label]) => (
        <TextField
          key={key}
          label={label}
          placeholder="óó:pp"
          margin="none"
          autoFocus={key === 'open' && interval.open === ''}
          value={interval[key]}
          error={Boolean(errors?.[key])}
          helperText={errors?.[key]?.message}
          onChange={({ target }) => onChange({ ...interval, [key]: target.value })}
          onBlur={onBlur}
          sx={{ width: 88 }}
        />
      ))}
      <IconButton aria-label="Idősáv törlése" onClick={onRemove} sx={{ mt: 1 }}>
        <RemoveIcon />
      </IconButton>
    </Stack>
  );
}

export function WeeklyHoursInput({ source }) {
  const { field, fieldState } = useInput({ source });
  const hours = field.value || [];
  const mondayHours = hours.filter(({ weekday }) => weekday === MONDAY);

  const copyMonday = (weekdays) =>
    field.onChange([
      ...weekdays.flatMap((weekday) => mondayHours.map((interval) => ({ ...interval, weekday }))),
      ...hours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ]);

  const renderInterval = (interval, index) => (
    <IntervalFields
      key={index}
      interval={interval}
      errors={fieldState.error?.[index]}
      onChange={(changed) => field.onChange(hours.with(index, changed))}
      onBlur={() => field.onChange(normalizeTimes(hours))}
      onRemove={() => field.onChange(hours.toSpliced(index, 1))}
    />
  );

  return (
    <Stack spacing={1.25}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <ActionRow key={weekday} role="group" aria-label={WEEKDAY_NAMES[weekday]}>
          <Typography sx={{ width: 96, fontWeight: 700 }}>{WEEKDAY_NAMES[weekday]}</Typography>
          {hours.map(
            (interval, index) => interval.weekday === weekday && renderInterval(interval, index),
          )}
          {!hours.some((interval) => interval.weekday === weekday) && (
            <Typography color="textSecondary">
              {hours.length > 0 ? 'Zárva' : 'Ismeretlen'}
            </Typography>
          )}
          <IconButton
            color="primary"
            aria-label="Idősáv hozzáadása"
            onClick={() => field.onChange([...hours, { weekday, open: '', close: '' }])}
          >
            <AddIcon />
          </IconButton>
        </ActionRow>
      ))}
      <ActionRow>
        {COPY_ACTIONS.map(({ label, weekdays }) => (
          <Button
            key={label}
            disabled={mondayHours.length === 0}
            onClick={() => copyMonday(weekdays)}
          >
            {label}
          </Button>
        ))}
      </ActionRow>
    </Stack>
  );
}
