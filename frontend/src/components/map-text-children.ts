import { Children, type ReactNode } from 'react';

/** Applies `transform` to each string among `children`. A single child stays a single child. */
export function mapTextChildren(children: ReactNode, transform: (text: string) => string): ReactNode {
  const mapChild = (child: ReactNode): ReactNode => (typeof child === 'string' ? transform(child) : child);
  return Array.isArray(children) ? Children.map(children, mapChild) : mapChild(children);
}
