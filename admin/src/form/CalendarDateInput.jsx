import { formatDate } from '@kapualj/domain/format';
import { useInput } from 'react-admin';
import { INVALID_DATE_MESSAGE } from '../i18n/validation-messages.js';
import { PickerTextField } from './PickerTextField.jsx';
import { parseCalendarDate } from './typed-values.js';

const validateDate = (value) =>
  value && !parseCalendarDate(value) ? INVALID_DATE_MESSAGE : undefined;

/** A calendar day such as `2027-03-28`, in a form or among a list's filters. */
export function CalendarDateInput({ label, helperText = ' ', ...inputProps }) {
  const { field, fieldState } = useInput({ validate: validateDate, ...inputProps });
  const calendarDate = parseCalendarDate(field.value);
  return (
    <PickerTextField
      field={field}
      label={label}
      placeholder="éééé. hh. nn."
      displayText={calendarDate && formatDate(calendarDate)}
      parseText={parseCalendarDate}
      describeInvalidText={validateDate}
      errorMessage={fieldState.error?.message}
      helperText={helperText}
      pickerType="date"
      pickerValue={calendarDate}
    />
  );
}
