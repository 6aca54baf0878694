const ignoreCall = () => undefined;

/** A native module whose functions, other than `members`, do nothing. */
export function createStub<Members extends object>(members = {} as Members): Members {
  return new Proxy(members, {
    get: (target, name) =>
      name in target || typeof name === 'symbol' || /^(then$|_)/.test(name)
        ? Reflect.get(target, name)
        : ignoreCall,
  });
}

export const createStubs = (names: readonly string[]) =>
  Object.fromEntries(names.map((name) => [name, createStub()]));
