import { useEffect } from 'react';

const BASE_TITLE = 'Nawe Control Room';

export function useDocumentTitle(prefix: string | null): void {
  useEffect(() => {
    document.title = prefix ? `${prefix} · ${BASE_TITLE}` : BASE_TITLE;
    return (): void => {
      document.title = BASE_TITLE;
    };
  }, [prefix]);
}
