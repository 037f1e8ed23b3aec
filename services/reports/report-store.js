import { createStore } from '@kapualj/domain/create-store';
import { createSerialRunner } from '../../utils/create-serial-runner';

const toReport = (row) => ({
  ...JSON.parse(row.content),
  userId: row.user_id,
  refusalCode: row.refusal_code,
  createdAt: row.created_at,
});

/**
 * The reports that exist on this device only: each user's draft and queue, in SQLite, with their
 * photos in `fileStorage`. A report is `{id, category, photoNames, location, description}`.
 * The observable state is `{isRestored, drafts, queuedReports}`, oldest first.
 */
export function createReportStore({ database, fileStorage }) {
  const store = createStore({ isRestored: false, drafts: [], queuedReports: [] });
  const runSerially = createSerialRunner();

  const selectReports = async (query) => (await database.getAllAsync(query)).map(toReport);
  const readDrafts = async () => ({ drafts: await selectReports('SELECT * FROM report_drafts') });
  const readAllReports = async () => ({
    ...(await readDrafts()),
    queuedReports: await selectReports('SELECT * FROM queued_reports ORDER BY created_at'),
  });

  function getUsedPhotoNames() {
    const { drafts, queuedReports } = store.getState();
    return [...drafts, ...queuedReports].flatMap(({ photoNames }) => photoNames);
  }

  /** A file that cannot be deleted now is found again at the next start. */
  function deleteUnusedPhotos(candidateNames) {
    const usedNames = getUsedPhotoNames();
    const unusedNames = candidateNames.filter((name) => !usedNames.includes(name));
    return Promise.allSettled(unusedNames.map((name) => fileStorage.deleteFile(name)));
  }

  /** Runs `[sql, ...parameters]` statements, then deletes the photos that they left unreferenced. */
  const applyStatements = (statements, readChanges = readAllReports) =>
    runSerially(async () => {
      const previousNames = getUsedPhotoNames();
      for (const statement of statements) await database.runAsync(...statement);
      store.setState(await readChanges());
      await deleteUnusedPhotos(previousNames);
    });

  const deleteQueuedDrafts = [
    `DELETE FROM report_drafts
     WHERE json_extract(content, '$.id') IN (SELECT id FROM queued_reports)`,
  ];

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Loads the state, and removes what a process that was killed between two writes left over. */
    async restoreState() {
      try {
        await applyStatements([deleteQueuedDrafts]);
        await deleteUnusedPhotos(await fileStorage.listFileNames());
      } finally {
        store.setState({ isRestored: true });
      }
    },

    saveDraft: (userId, draft) =>
      applyStatements(
        [['INSERT OR REPLACE INTO report_drafts VALUES (?, ?)', userId, JSON.stringify(draft)]],
        readDrafts,
      ),

    deleteDraft: (userId) =>
      applyStatements([['DELETE FROM report_drafts WHERE user_id = ?', userId]]),

    /** Queues a draft, or a refused report anew. */
    enqueueReport: (userId, { id, category, photoNames, location, description }) =>
      applyStatements([
        [
          'INSERT OR REPLACE INTO queued_reports (id, user_id, content, created_at) VALUES (?, ?, ?, ?)',
          id,
          userId,
          JSON.stringify({ id, category, photoNames, location, description }),
          Date.now(),
        ],
        deleteQueuedDrafts,
      ]),

    saveRefusedReport: (report) =>
      applyStatements([
        [
          'UPDATE queued_reports SET content = ? WHERE id = ? AND refusal_code IS NOT NULL',
          JSON.stringify(report),
          report.id,
        ],
      ]),

    markRefused: (id, refusalCode) =>
      applyStatements([
        ['UPDATE queued_reports SET refusal_code = ? WHERE id = ?', refusalCode, id],
      ]),

    deleteQueuedReport: (id) => applyStatements([['DELETE FROM queued_reports WHERE id = ?', id]]),

    deleteUserReports: (userId) =>
      applyStatements([
        ['DELETE FROM report_drafts WHERE user_id = ?', userId],
        ['DELETE FROM queued_reports WHERE user_id = ?', userId],
      ]),
  };
}
