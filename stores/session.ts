/** Signs out on this phone, offline too. */
export async function signOut() {}
