export async function seedStaff() {}
