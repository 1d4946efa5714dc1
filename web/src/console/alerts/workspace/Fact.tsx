import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface FactProps {
  icon: LucideIcon;
  title: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function Fact({ icon: Icon, title, action, children }: FactProps): ReactElement {
  return (
    <div className="fact">
      <span className="icon-circle">
        <Icon size={20} />
      </span>
      <div>
        <strong>{title}</strong>
        <p className="muted">{children}</p>
      </div>
      {action}
    </div>
  );
}
