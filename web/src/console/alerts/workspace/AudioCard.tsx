import { Play, Square } from 'lucide-react';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import type { AlertSummary } from '../../../api/generated';
import { computePeaks, decodeChunk, RECORDING_CHUNK_COUNT } from '../../sound/recording';
import { RecordingPlayer } from '../../sound/recording-player';
import { useServerNowMs } from '../../use-server-now';
import { useShortcut } from '../../use-shortcut';
import { isAlertOpen } from '../labels';

const LIVE_WINDOW_MS = 25_000;
const BARS_PER_CHUNK = 4;
const WAVEFORM_HEIGHT = 40;
const NO_CHUNKS: ReadonlyMap<number, string> = new Map();
const SEQUENCES = Array.from({ length: RECORDING_CHUNK_COUNT }, (_value, sequence) => sequence);

function buildBarPath(chunk: string | undefined, sequence: number): string {
  const peaks = computePeaks(chunk ? decodeChunk(chunk) : new Float32Array(), BARS_PER_CHUNK);
  return peaks
    .map((peak, index) => {
      // The square root keeps a distant voice visible beside a shout.
      const height = Math.max(0.1, Math.sqrt(peak) * (WAVEFORM_HEIGHT - 4));
      return `M${sequence * BARS_PER_CHUNK + index + 0.5} ${(WAVEFORM_HEIGHT - height) / 2}v${height}`;
    })
    .join('');
}

function describeRecording(chunkCount: number, isLive: boolean): string {
  if (chunkCount === 0) {
    return isLive ? 'Waiting for audio' : 'No audio received';
  }
  return `${isLive ? 'Live audio' : 'Recording'} · ${chunkCount} of ${RECORDING_CHUNK_COUNT} s`;
}

interface AudioCardProps {
  alert: AlertSummary;
  chunks: ReadonlyMap<number, string> | null;
}

export function AudioCard({ alert, chunks: loadedChunks }: AudioCardProps): ReactElement {
  const chunks = loadedChunks ?? NO_CHUNKS;
  const [playingSequence, setPlayingSequence] = useState<number | null>(null);
  const [player] = useState(() => new RecordingPlayer(setPlayingSequence));
  const barPaths = useMemo(
    () => SEQUENCES.map((sequence) => buildBarPath(chunks.get(sequence), sequence)),
    [chunks],
  );
  const isRecent = useServerNowMs() - Date.parse(alert.receivedAt) < LIVE_WINDOW_MS;
  const isLive = isRecent && isAlertOpen(alert) && chunks.size < RECORDING_CHUNK_COUNT;
  const shouldPlayLive = isLive && chunks.has(0);
  const isPlaying = playingSequence !== null;

  useEffect(() => player.setChunks(chunks), [player, chunks]);
  useEffect(() => () => player.stop(), [player]);
  useEffect(() => {
    if (shouldPlayLive) {
      player.play(0);
    }
  }, [player, shouldPlayLive]);

  function togglePlayback(): void {
    if (isPlaying) {
      player.stop();
    } else if (chunks.size > 0) {
      player.play(0);
    }
  }

  useShortcut('P', togglePlayback);

  return (
    <section className="card audio-card" aria-label="Audio">
      <button
        type="button"
        className="button button-primary play-button"
        aria-label={isPlaying ? 'Stop the audio' : 'Play the audio'}
        aria-keyshortcuts="P"
        disabled={chunks.size === 0}
        onClick={togglePlayback}
        data-testid="audio-play-button"
      >
        {isPlaying ? <Square size={18} fill="currentColor" /> : <Play size={20} fill="currentColor" />}
      </button>
      <div className="waveform">
        <svg
          viewBox={`0 0 ${RECORDING_CHUNK_COUNT * BARS_PER_CHUNK} ${WAVEFORM_HEIGHT}`}
          preserveAspectRatio="none"
          aria-hidden
        >
          {barPaths.map((path, sequence) => (
            <path
              key={sequence}
              d={path}
              data-received={chunks.has(sequence)}
              data-played={isPlaying && sequence <= playingSequence}
            />
          ))}
        </svg>
        <input
          type="range"
          aria-label="Play from this second"
          max={RECORDING_CHUNK_COUNT - 1}
          value={playingSequence ?? 0}
          disabled={chunks.size === 0}
          onChange={(event) => player.play(event.target.valueAsNumber)}
          data-testid="audio-position"
        />
      </div>
      <p className="muted numeric" data-testid="audio-status">
        {describeRecording(chunks.size, isLive)}
      </p>
    </section>
  );
}
