import type { ReactNode } from 'react';

interface Props {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Panel({ title, error, children }: Props) {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
