import { MAX_IMPORT_BYTES } from '@kapualj/domain/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { RequestError, sendStaffRequest } from '../../api/request.js';
import { useStaffAction } from '../../api/useStaffAction.js';

async function sendImport({ file, options }, dryRun) {
  if (file.size > MAX_IMPORT_BYTES) throw new RequestError({ code: 'file_too_large' });
  const body = new FormData();
  body.append('file', file);
  return sendStaffRequest('/places/import', {
    method: 'POST',
    body,
    query: { ...options, dryRun },
  });
}

/** The wizard's state. Each change of the file or an option is previewed by a dry run. */
export function usePlaceImport() {
  const [request, setRequest] = useState({ file: null, options: {} });
  // Kept while the next preview loads, so that the mapping stays under the user's pointer.
  const [table, setTable] = useState(null);
  const preview = useMutation({ mutationFn: (nextRequest) => sendImport(nextRequest, true) });
  const commit = useStaffAction(() => sendImport(request, false));

  function previewRequest(nextRequest) {
    setRequest(nextRequest);
    commit.reset();
    preview.mutate(nextRequest, {
      onSettled: (result, error) => setTable((result ?? error.problem)?.table),
    });
  }

  return {
    ...request,
    table,
    preview,
    commit,
    async selectFile(file) {
      setTable(null);
      // A copy, because the browser refuses to send a file that has been saved again since.
      const isReadable = file.size <= MAX_IMPORT_BYTES;
      const copy = isReadable ? new File([await file.arrayBuffer()], file.name) : file;
      previewRequest({ file: copy, options: {} });
    },
    changeOptions: (changes) =>
      previewRequest({ ...request, options: { ...request.options, ...changes } }),
  };
}
