import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCall } from '../../src/components/EmergencyCall';
import { ErrorState } from '../../src/components/ErrorState';
import { Screen } from '../../src/components/Screen';

function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="screen-failure" footer={<EmergencyCall />}>
      <ErrorState message={t('failure.message')} onRetry={onRetry} />
    </Screen>
  );
}

/** Confines a render error to its screen, so that the panic button and an open alert survive it. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <ScreenFailure onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
