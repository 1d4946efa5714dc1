import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { Spinner } from '../../src/components/Spinner';
import { colors, sizes } from '../../src/theme';

export type RowStatus = 'confirmed' | 'waiting' | 'problem' | 'information';

const INDICATORS: Record<RowStatus, ReactElement | undefined> = {
  confirmed: <Check size={sizes.icon} strokeWidth={2.5} color={colors.success} />,
  waiting: <Spinner tone="warning" />,
  problem: <TriangleAlert size={sizes.icon} color={colors.warning} />,
  information: undefined,
};

interface ProgressRowProps {
  testID: string;
  icon: LucideIcon;
  status: RowStatus;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

export function ProgressRow({ status, ...rowProps }: ProgressRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      tone={status === 'problem' ? 'warning' : 'primary'}
      trailing={rowProps.onPress ? undefined : INDICATORS[status]}
    />
  );
}
