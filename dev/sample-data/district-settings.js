export async function seedDistrictSettings() {}
