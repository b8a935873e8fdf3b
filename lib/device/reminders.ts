export async function cancelReminders() {}
