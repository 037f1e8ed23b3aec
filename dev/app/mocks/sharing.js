import { showToast } from '../../../utils/toast';

/** Shows a shared link in a toast, and downloads a shared file. */
export const createMockSharing = () => ({
  shareLink: async ({ url }) => showToast(url),
  deleteSharedFiles() {},

  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
});
