"""The binary `audio.chunk` frame: version, alert id, sequence number and mu-law samples."""

import struct
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

FRAME_VERSION = 1
FRAME_HEADER = struct.Struct(">B16sH")
SAMPLE_RATE_HZ = 8000
MAX_CHUNK_SIZE_BYTES = SAMPLE_RATE_HZ
MAX_CHUNK_COUNT = 20
MU_LAW_SILENCE = b"\xff"


@dataclass(frozen=True, slots=True)
class AudioChunk:
    alert_id: UUID
    sequence: int
    samples: bytes


def parse_audio_frame(frame: bytes) -> AudioChunk:
    """Split a frame into its fields. `validate_audio_chunk` checks their ranges."""
    if len(frame) < FRAME_HEADER.size:
        raise ValueError(f"frame size={len(frame)} is below header size={FRAME_HEADER.size}")
    version, alert_id, sequence = FRAME_HEADER.unpack_from(frame)
    if version != FRAME_VERSION:
        raise ValueError(f"frame version={version} is not {FRAME_VERSION}")
    return AudioChunk(UUID(bytes=alert_id), sequence, frame[FRAME_HEADER.size :])


def validate_audio_chunk(chunk: AudioChunk) -> None:
    if chunk.sequence >= MAX_CHUNK_COUNT:
        raise ValueError(f"sequence={chunk.sequence} is not below {MAX_CHUNK_COUNT}")
    if not 0 < len(chunk.samples) <= MAX_CHUNK_SIZE_BYTES:
        raise ValueError(f"sample count={len(chunk.samples)} is not in 1..{MAX_CHUNK_SIZE_BYTES}")


def join_audio_chunks(samples_by_sequence: Mapping[int, bytes]) -> bytes:
    """Put chunk n at second n. A missing chunk becomes silence, so that timing stays true."""
    recording = b""
    for sequence, samples in sorted(samples_by_sequence.items()):
        recording = recording.ljust(sequence * MAX_CHUNK_SIZE_BYTES, MU_LAW_SILENCE) + samples
    return recording
