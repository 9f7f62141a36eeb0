// Runs asynchronous steps one at a time, in the order that they were asked for.

export function serial() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(step: () => Promise<Result>): Promise<Result> => {
    const result = last.then(step);
    // Whoever asked for the step gets its error. The next step runs regardless.
    last = result.catch(() => undefined);
    return result;
  };
}
