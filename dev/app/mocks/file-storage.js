/** File storage on the browser's Cache API, which outlives a reload. */
export function createMockFileStorage() {
  const openCache = () => caches.open('report-photos');
  const readFile = async (name) => (await (await openCache()).match(`/${name}`))?.blob() ?? null;

  return {
    readFile,
    async importFile(sourceUri, name) {
      const content = await (await fetch(sourceUri)).blob();
      await (await openCache()).put(`/${name}`, new Response(content));
      return content.size;
    },
    async getFileUri(name) {
      const content = await readFile(name);
      return content && URL.createObjectURL(content);
    },
    deleteFile: async (name) => void (await (await openCache()).delete(`/${name}`)),
    listFileNames: async () =>
      (await (await openCache()).keys()).map(({ url }) => url.split('/').at(-1)),
  };
}
