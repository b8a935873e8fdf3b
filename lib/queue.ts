/** Makes a line in which each piece of work starts once the one before it has ended, however it ended. */
export function makeQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
