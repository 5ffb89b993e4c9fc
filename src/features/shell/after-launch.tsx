import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

const FIRST_SCREEN_MS = 250;

/** Holds back what the first screen doesn't need, so that it never competes with the launch. */
export function AfterLaunch({ children }: { children: ReactNode }): ReactElement | null {
  const [launched, setLaunched] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLaunched(true), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return launched ? <>{children}</> : null;
}
