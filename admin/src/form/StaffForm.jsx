import { Stack } from '@mui/material';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Form, useRefresh } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { LeaveWarning } from './LeaveWarning.jsx';
import { SaveBar } from './SaveBar.jsx';
import { createResolver, getServerFieldErrors, parseFormValues } from './form-validation.js';
import { isSameValue, mergeChanges } from './merge-changes.js';

const keepValues = (values) => values;

function FormHandle({ ref }) {
  const form = useFormContext();
  useImperativeHandle(ref, () => form);
  return null;
}

/**
 * A form whose `toPayload(values)` is parsed by `schema` and passed to `onSave`, with the `version`
 * of the `record` that the user started from. A newer `record` is shown only while nothing has been
 * typed. `reloadRecord` fetches the stored record, for merging after a version conflict.
 */
export function StaffForm({
  schema,
  record,
  defaultValues,
  toFormValues = keepValues,
  toPayload = keepValues,
  reloadRecord,
  onSave,
  onSaved,
  saveLabel = 'Mentés',
  secondaryAction,
  isInline = false,
  children,
}) {
  const createState = (source) => ({ source, values: source && toFormValues(source) });
  const [state, setState] = useState(() => createState(record));
  const [error, setError] = useState(null);
  const refresh = useRefresh();
  const formRef = useRef(null);
  // What the form held when the user first touched it, after the inputs had set their defaults.
  const pristineValuesRef = useRef(null);

  function recordPristineValues() {
    pristineValuesRef.current ??= structuredClone(formRef.current.getValues());
  }

  const hasChanges = () =>
    pristineValuesRef.current !== null &&
    !isSameValue(pristineValuesRef.current, formRef.current.getValues());

  const showNewerRecord = useEffectEvent(() => {
    if (
      isSameValue(record, state.source) ||
      record?.version < state.source?.version ||
      hasChanges()
    )
      return;
    pristineValuesRef.current = null;
    setState(createState(record));
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It depends on the form's values, which live outside React.
  useEffect(() => showNewerRecord(), [record]);

  async function saveValues(values) {
    setError(null);
    const version = state.source?.version;
    const { data } = parseFormValues(schema, toPayload(values));
    try {
      const result = await onSave(version === undefined ? data : { ...data, version });
      pristineValuesRef.current = null;
      if (version !== undefined && result?.version) setState(createState(result));
      onSaved?.(result);
      refresh();
    } catch (saveError) {
      const fieldErrors = getServerFieldErrors(saveError);
      if (Object.keys(fieldErrors).length > 0) return fieldErrors;
      setError(saveError);
    }
  }

  async function mergeStoredRecord() {
    try {
      const { source, values: storedValues } = createState(await reloadRecord());
      const values = mergeChanges(
        pristineValuesRef.current,
        formRef.current.getValues(),
        storedValues,
      );
      pristineValuesRef.current = storedValues;
      setState({ source, values });
      setError(null);
    } catch (loadError) {
      setError(loadError);
    }
  }

  return (
    <Form
      noValidate
      disableInvalidFormNotification
      record={state.values}
      defaultValues={defaultValues}
      resolver={createResolver(schema, toPayload)}
      onSubmit={saveValues}
    >
      <FormHandle ref={formRef} />
      <Stack
        spacing={isInline ? 0.5 : 2.5}
        onFocusCapture={recordPristineValues}
        onKeyDownCapture={recordPristineValues}
        onPointerDownCapture={recordPristineValues}
        onChangeCapture={recordPristineValues}
        onDropCapture={recordPristineValues}
      >
        {children}
        <SaveBar
          label={saveLabel}
          error={error}
          onMerge={reloadRecord && mergeStoredRecord}
          isInline={isInline}
        >
          {secondaryAction}
        </SaveBar>
      </Stack>
      {!isInline && <LeaveWarning hasChanges={hasChanges} />}
    </Form>
  );
}
