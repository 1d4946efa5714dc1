import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  return createFormatters(useTranslation().i18n);
}
