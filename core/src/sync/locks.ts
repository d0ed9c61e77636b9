/** Runs work while no other work under that name runs on this device. */
export type Exclusive = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** Locks for a device that runs one copy of the app. */
export function inProcessLocks(): Exclusive {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
    lastInLine.set(name, turn);
    return turn;
  };
}
