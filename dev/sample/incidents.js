export async function seedIncidents() {}
