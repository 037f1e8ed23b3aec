import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const createSharing = () => ({
  // Android ignores `url`.
  shareLink: ({ title, url }) =>
    Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    ),

  async shareFile({ fileName, mimeType, content }) {
    // The receiving app may read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
});
