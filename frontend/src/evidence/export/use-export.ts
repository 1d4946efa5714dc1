import { useEffect, useState } from 'react';

import { useRuntime } from '../../runtime/hooks';
import { logError } from '../../runtime/log-error';
import { getVault } from '../../vault/get-vault';
import { createExport, type PreparedExport } from './create-export';
import type { ExportRequest } from './types';

export type ExportState =
  | { status: 'working'; progress: number }
  | { status: 'failed'; error: unknown }
  | ({ status: 'ready' } & PreparedExport);

/** Prepares `request`, and cancels it or deletes its file when the calling component unmounts. */
export function useExport(request: ExportRequest): ExportState {
  const runtime = useRuntime();
  const [state, setState] = useState<ExportState>({ status: 'working', progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = (progress: number): void => setState({ status: 'working', progress });
    const result = createExport(runtime, request, { signal: controller.signal, onProgress }).then<
      ExportState,
      ExportState
    >(
      (prepared) => ({ status: 'ready', ...prepared }),
      (error: unknown) => ({ status: 'failed', error }),
    );
    void result.then((finalState) => !controller.signal.aborted && setState(finalState));
    return () => {
      controller.abort();
      result
        .then((finalState) => (finalState.status === 'ready' ? finalState.file.remove() : undefined))
        .catch((error: unknown) => logError('removeExport', error));
    };
  }, [runtime, request]);

  return state;
}

/** The share sheet does not wait for the history, which takes seconds for hundreds of items. */
export function useShareExport({ items }: ExportRequest): (prepared: PreparedExport) => Promise<void> {
  const runtime = useRuntime();
  return async ({ file }) => {
    await Promise.all([getVault(runtime).evidence.recordExports(items.map(({ id }) => id)), file.share()]);
  };
}
