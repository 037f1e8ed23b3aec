import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const getDirectory = () => new Directory(Paths.cache, 'shared');

function deleteSharedFiles() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const createSharing = () => ({
  deleteSharedFiles,

  // Android ignores `url`.
  shareLink: ({ title, url }) =>
    Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    ),

  async shareFile({ fileName, mimeType, content }) {
    // The receiving app may read the file after the sheet closes, so the next share deletes it.
    deleteSharedFiles();
    getDirectory().create();
    const file = new File(getDirectory(), fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
});
