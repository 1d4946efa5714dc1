import type { ReactElement } from 'react';

import { formatPhoneNumber } from '../../formatting';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <a className="phone-link numeric" href={`tel:${phone}`}>
      {formatPhoneNumber(phone)}
    </a>
  );
}
