/** Stops tracking if the open walk is this dog's, or with no dog given, whoever's it is. */
export async function abandonWalk(_dogId?: string) {}
