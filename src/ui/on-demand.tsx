import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

/** A component whose code is loaded when it is first shown. Unlike `lazy`, it isn't then held back for 300 ms. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement | null {
  let loaded: ComponentType<Props> | undefined;
  return function OnDemand(props) {
    const [{ Component, error }, setState] = useState<{ Component?: ComponentType<Props>; error?: unknown }>({
      Component: loaded,
    });
    useEffect(() => {
      if (Component) return;
      load().then(
        (component) => setState({ Component: (loaded = component) }),
        (failure: unknown) => setState({ error: failure }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}
