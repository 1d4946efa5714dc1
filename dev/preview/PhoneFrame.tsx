import { useState, type CSSProperties, type ReactElement } from 'react';

import { colors } from '../../frontend/src/theme';
import { ControlPanel } from './ControlPanel';

const PHONE_SIZES = { regular: { width: 390, height: 800 }, small: { width: 320, height: 568 } };

/** The app runs in an iframe, so that its dialogs and window size are those of the phone. */
export function PhoneFrame(): ReactElement {
  const [isSmall, setIsSmall] = useState(false);
  return (
    <main style={styles.page}>
      <iframe
        title="Nawe"
        src={window.location.href}
        style={{ ...styles.phone, ...PHONE_SIZES[isSmall ? 'small' : 'regular'] }}
      />
      <ControlPanel isSmallPhone={isSmall} onSmallPhoneChange={setIsSmall} />
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    minHeight: 0,
    background: '#DDD8CF',
  },
  phone: {
    maxHeight: 'calc(100vh - 48px)',
    border: '10px solid #16201A',
    borderRadius: 32,
    background: colors.background,
    boxShadow: '0 24px 60px rgba(0, 0, 0, 0.25)',
  },
} satisfies Record<string, CSSProperties>;
