import { useState } from 'react';
import { useNotify } from 'react-admin';
import { StaffForm } from '../form/StaffForm.jsx';
import { sendReportAction } from './report-display.js';

/** A form that posts to one of a report's actions, and is empty again afterwards. */
export function ReportActionForm({ report, action, successMessage, ...formProps }) {
  const notify = useNotify();
  const [saveCount, setSaveCount] = useState(0);

  function handleSaved() {
    notify(successMessage, { type: 'success' });
    setSaveCount(saveCount + 1);
  }

  return (
    <StaffForm
      key={saveCount}
      isInline
      onSave={(body) => sendReportAction(report, action, body)}
      onSaved={handleSaved}
      {...formProps}
    />
  );
}
