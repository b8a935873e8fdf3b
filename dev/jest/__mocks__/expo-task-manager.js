// Keeps the defined tasks, so a test can run one as the phone would.
export const tasks = new Map();

export const defineTask = (name, run) => void tasks.set(name, run);
