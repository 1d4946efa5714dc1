import { useEffect, useState } from 'react';

import { useAdapters } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import { useVault } from '../vault/hooks';

type DecryptedFile =
  | { status: 'loading'; downloadProgress: number | null }
  | { status: 'ready'; uri: string }
  | { status: 'error'; error: unknown };

/** The plaintext copy exists only while the calling component is mounted. */
export function useDecryptedFile(evidenceId: string): DecryptedFile {
  const { files } = useAdapters().vault;
  const vault = useVault();
  const [file, setFile] = useState<DecryptedFile>({ status: 'loading', downloadProgress: null });

  useEffect(() => {
    const pendingFile = vault.evidence
      .decryptToTemporaryFile(evidenceId, (downloadProgress) => {
        vault.autoLock.recordActivity();
        setFile({ status: 'loading', downloadProgress });
      })
      .then<DecryptedFile, DecryptedFile>(
        (uri) => ({ status: 'ready', uri }),
        (error: unknown) => ({ status: 'error', error }),
      );
    void pendingFile.then(setFile);
    return () => {
      pendingFile
        .then((result) => (result.status === 'ready' ? files.remove(result.uri) : undefined))
        .catch((error: unknown) => logError('removePreview', error));
    };
  }, [evidenceId, files, vault]);

  return file;
}
