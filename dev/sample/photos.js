export async function seedPhotos() {}
