import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';

import type { FilePickers } from '../../adapters/evidence';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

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
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    }));
  },
};
