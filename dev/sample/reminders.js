export async function seedReminders() {}
