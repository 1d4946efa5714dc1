import type { ReactElement } from 'react';

import { formatPhone } from '../../formatting';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <a className="phone-link numeric" href={`tel:${phone}`}>
      {formatPhone(phone)}
    </a>
  );
}
