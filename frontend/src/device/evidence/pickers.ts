import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePickers } from '../../adapters/evidence';
import { logError } from '../../runtime/log-error';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** iOS copies picked documents to `tmp/<bundle id>-Inbox`, where expo-document-picker leaves them. */
function removeInboxCopies(): void {
  try {
    for (const child of new Directory(Paths.document.parentDirectory, 'tmp').list()) {
      if (child.name.endsWith('-Inbox')) child.delete();
    }
  } catch (error) {
    logError('removeInboxCopies', error);
  }
}

export const pickers: FilePickers = {
  async pickMedia() {
    // Any other quality, preset or representation makes the picker re-encode the original.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      quality: 1,
      videoExportPreset: VideoExportPreset.Passthrough,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType, type }) => ({
      uri,
      fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mimeType: mimeType ?? (type === 'video' ? 'video/*' : 'image/*'),
    }));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    if (Platform.OS === 'ios') removeInboxCopies();
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    }));
  },
};
