export async function seedDocuments() {}
