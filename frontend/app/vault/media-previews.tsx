import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaViewProps } from '../../src/adapters/evidence';
import { Card } from '../../src/components/Card';
import { IconButton } from '../../src/components/IconButton';
import { QuickExitButton } from '../../src/components/QuickExitButton';
import { Text } from '../../src/components/Text';
import { decodeUtf8 } from '../../src/crypto/bytes';
import { useAdapters } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { colors, radii, spacing } from '../../src/theme';
import { useVault } from '../../src/vault/hooks';
import { readFile } from '../../src/vault/storage/file-io';

function ViewerHeader({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.viewerHeader, { marginTop: insets.top }]}>
      <IconButton testID="viewer-close" icon={X} label={t('actions.close')} onPress={onClose} />
      <QuickExitButton testID="viewer-quick-exit" />
    </View>
  );
}

export function PhotoPreview(props: MediaViewProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { Photo, ImageViewer } = useAdapters().evidence;
  const [isZooming, setIsZooming] = useState(false);
  const renderHeader = useCallback(() => <ViewerHeader onClose={() => setIsZooming(false)} />, []);
  return (
    <View testID="preview-photo" style={styles.frame}>
      <Photo {...props} />
      <View style={styles.zoom}>
        <IconButton
          testID="preview-zoom"
          icon={Maximize2}
          label={t('preview.zoom')}
          onPress={() => setIsZooming(true)}
        />
      </View>
      {isZooming && <ImageViewer uri={props.uri} Header={renderHeader} onClose={() => setIsZooming(false)} />}
    </View>
  );
}

export function VideoPreview(props: MediaViewProps): ReactElement {
  const { VideoPlayer } = useAdapters().evidence;
  const vault = useVault();
  return (
    <View testID="preview-video" style={styles.frame}>
      <VideoPlayer {...props} onProgress={() => vault.autoLock.recordActivity()} />
    </View>
  );
}

export function TextPreview({ uri, onError }: MediaViewProps): ReactElement {
  const { files } = useAdapters().vault;
  const [text, setText] = useState('');
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    readFile(files, uri).then(
      (bytes) => setText(decodeUtf8(bytes)),
      (error: unknown) => {
        logError('readEntry', error);
        handleError();
      },
    );
  }, [files, uri]);
  return (
    <Card>
      <Text testID="preview-text">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.text },
  zoom: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  viewerHeader: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
