export function stopCalming() {}
