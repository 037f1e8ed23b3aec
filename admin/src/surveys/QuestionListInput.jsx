import { MAX_QUESTION_COUNT, hasOptions } from '@kapualj/domain/surveys';
import AddIcon from '@mui/icons-material/AddRounded';
import DownIcon from '@mui/icons-material/ArrowDownwardRounded';
import UpIcon from '@mui/icons-material/ArrowUpwardRounded';
import DeleteIcon from '@mui/icons-material/DeleteOutlineRounded';
import { Alert, Button, IconButton, TextField } from '@mui/material';
import { BooleanInput, RadioButtonGroupInput, TextInput, useRecordContext } from 'react-admin';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { listErrorMessages } from '../form/form-validation.js';
import { getErrorMessage } from '../i18n/error-messages.js';
import { ConfirmButton } from '../ui/ConfirmButton.jsx';
import { Section } from '../ui/Section.jsx';
import { KIND_CHOICES } from './survey-display.js';

export const NEW_QUESTION = { kind: 'single', text: '', options: [], required: true };

function OptionLinesInput({ name }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  const [errorMessage] = listErrorMessages(fieldState.error);
  return (
    <TextField
      multiline
      fullWidth
      minRows={3}
      label="Válaszlehetőségek"
      inputRef={ref}
      value={value?.join('\n') ?? ''}
      error={Boolean(errorMessage)}
      helperText={errorMessage ?? 'Soronként egy.'}
      onChange={({ target }) => onChange(target.value.split('\n'))}
      onBlur={onBlur}
    />
  );
}

function QuestionInputs({ name }) {
  const kind = useWatch({ name: `${name}.kind` });
  return (
    <>
      <TextInput source={`${name}.text`} label="A kérdés szövege" />
      <RadioButtonGroupInput
        source={`${name}.kind`}
        label="A válasz típusa"
        choices={KIND_CHOICES}
        helperText={false}
      />
      {hasOptions({ kind }) && <OptionLinesInput name={`${name}.options`} />}
      <BooleanInput source={`${name}.required`} label="Kötelező" helperText={false} />
    </>
  );
}

export function QuestionListInput() {
  const { fields, append, move, remove } = useFieldArray({ name: 'questions', keyName: 'key' });
  if (useRecordContext()?.responseCount > 0) {
    return <Alert severity="info">{getErrorMessage('questions_frozen')}</Alert>;
  }

  const renderActions = (index) => (
    <>
      <IconButton
        aria-label="Feljebb"
        disabled={index === 0}
        onClick={() => move(index, index - 1)}
      >
        <UpIcon />
      </IconButton>
      <IconButton
        aria-label="Lejjebb"
        disabled={index === fields.length - 1}
        onClick={() => move(index, index + 1)}
      >
        <DownIcon />
      </IconButton>
      <ConfirmButton
        label="Kérdés törlése"
        title="Törli a kérdést?"
        variant="text"
        icon={DeleteIcon}
        isDestructive
        onConfirm={async () => remove(index)}
      >
        A kérdés szövege és válaszlehetőségei elvesznek.
      </ConfirmButton>
    </>
  );

  return (
    <>
      {fields.map(({ key }, index) => (
        <Section key={key} title={`${index + 1}. kérdés`} actions={renderActions(index)}>
          <QuestionInputs name={`questions.${index}`} />
        </Section>
      ))}
      <Button
        variant="outlined"
        startIcon={<AddIcon />}
        disabled={fields.length >= MAX_QUESTION_COUNT}
        onClick={() => append(NEW_QUESTION, { focusName: `questions.${fields.length}.text` })}
      >
        Új kérdés
      </Button>
    </>
  );
}
