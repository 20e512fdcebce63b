export async function seedChecklists() {}
