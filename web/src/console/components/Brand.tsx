import type { ReactElement } from 'react';

import markUrl from './mark.svg';

export function Brand(): ReactElement {
  return (
    <div className="brand">
      <img src={markUrl} alt="" width={36} height={36} />
      Nawe Control Room
    </div>
  );
}
