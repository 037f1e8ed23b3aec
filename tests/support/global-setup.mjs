export default async function setUpTestRun() {
  const { createSeededTemplate } = await import('@kapualj/dev/testing/seeded-template');
  globalThis.templateDatabase = await createSeededTemplate();
  process.env.TEMPLATE_DATABASE_URL = globalThis.templateDatabase.url;
  // A zone far from Budapest exposes code that depends on the device's time zone.
  process.env.TZ = 'Asia/Tokyo';
}
