import type { ReactNode } from 'react';

interface ControlGroupProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function ControlGroup({ title, children }: ControlGroupProps): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
