import { AudioModule } from 'expo-audio';

import { microphoneService } from '../../../modules/microphone-service';
import type { Microphone } from '../../adapters/alerts';
import { AUDIO_SAMPLE_RATE_HZ } from '../../alerts/constants';

export const microphone: Microphone = {
  async startCapture(onBuffer, notification) {
    const stream = new AudioModule.AudioStream({
      sampleRate: AUDIO_SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'int16',
    });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      onBuffer({ samples: new Int16Array(data), sampleRateHz: sampleRate });
    });

    function stopCapture(): void {
      subscription.remove();
      stream.stop();
      stream.release();
      microphoneService?.stop();
    }

    try {
      // The stream checks the permission, which Android requires before the service starts.
      await stream.start();
      microphoneService?.start(notification.title, notification.body);
    } catch (error) {
      stopCapture();
      throw error;
    }
    return { stop: stopCapture };
  },
};
