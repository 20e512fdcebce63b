export async function seedNotes() {}
