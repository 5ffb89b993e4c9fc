/** Makes the Nth call fail, counting across every object that it has wrapped. */
export function failingNth(): {
  arm(nth: number): void;
  /** Returns whether the fault was reached. */ disarm(): boolean;
  wrap<Target extends object>(target: Target): Target;
} {
  let left = Infinity;
  return {
    arm: (nth) => void (left = nth),
    disarm() {
      const reached = left <= 0;
      left = Infinity;
      return reached;
    },
    wrap: (target) =>
      new Proxy(target, {
        get(object, name) {
          const member: unknown = Reflect.get(object, name);
          if (typeof member !== 'function') return member;
          return async (...args: unknown[]) =>
            --left === 0 ? Promise.reject(new Error('database or disk is full')) : member.apply(object, args);
        },
      }),
  };
}
