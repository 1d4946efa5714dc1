import type { ComponentProps, ReactElement } from 'react';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
}

export function Button({ variant = 'primary', ...props }: ButtonProps): ReactElement {
  return <button type="button" className={`button button-${variant}`} {...props} />;
}
