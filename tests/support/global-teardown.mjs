export default async function tearDownTestRun() {
  await globalThis.templateDatabase.drop();
}
