/** Makes one chosen call fail, among all the calls on the objects that it wraps. */
export function createSaboteur() {
  let countdown = Infinity;
  const sabotaged =
    (method) =>
    async (...args) => {
      if (--countdown === 0) throw new Error('Injected failure');
      return method(...args);
    };
  return {
    wrap: (target) =>
      Object.fromEntries(
        Object.entries(target).map(([name, value]) => [
          name,
          typeof value === 'function' ? sabotaged(value) : value,
        ]),
      ),
    failCall(number) {
      countdown = number;
    },
    /** Returns whether the chosen call was reached. */
    standDown() {
      const hasStruck = countdown <= 0;
      countdown = Infinity;
      return hasStruck;
    },
  };
}
