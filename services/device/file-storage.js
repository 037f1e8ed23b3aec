import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files in the document directory, which the system never clears. Callers keep names and not URIs,
 * because iOS moves that directory when the app is updated.
 */
export function createFileStorage() {
  function getDirectory() {
    const directory = new Directory(Paths.document, 'report-photos');
    directory.create({ idempotent: true });
    return directory;
  }
  const getFile = (name) => new File(getDirectory(), name);

  return {
    /** Moves the temporary file at `sourceUri` into storage, and resolves to its size in bytes. */
    async importFile(sourceUri, name) {
      await new File(sourceUri).move(getFile(name));
      return getFile(name).size;
    },

    /** The file as a FormData value, or `null` if it is missing. */
    async readFile(name) {
      const file = getFile(name);
      return file.exists ? file : null;
    },

    async deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },

    getFileUri: async (name) => getFile(name).uri,
    listFileNames: async () =>
      getDirectory()
        .list()
        .map(({ name }) => name),
  };
}
