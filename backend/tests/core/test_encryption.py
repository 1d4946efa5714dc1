import os

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.encryption import DecryptionError, KeyRing, LookupHasher

OLD_KEY = os.urandom(32)
NEW_KEY = os.urandom(32)


@given(st.binary())
def test_a_rotated_key_ring_decrypts_old_ciphertext(plaintext):
    assert KeyRing([NEW_KEY, OLD_KEY]).decrypt(KeyRing([OLD_KEY]).encrypt(plaintext)) == plaintext


def test_the_first_key_encrypts():
    assert KeyRing([NEW_KEY]).decrypt(KeyRing([NEW_KEY, OLD_KEY]).encrypt(b"text")) == b"text"


def test_a_missing_key_is_reported():
    with pytest.raises(DecryptionError, match="ENCRYPTION_KEYS"):
        KeyRing([NEW_KEY]).decrypt(KeyRing([OLD_KEY]).encrypt(b"text"))


@given(st.binary(max_size=40), st.data())
def test_any_flipped_bit_fails(plaintext, data):
    key_ring = KeyRing([OLD_KEY])
    ciphertext = bytearray(key_ring.encrypt(plaintext))
    ciphertext[data.draw(st.integers(0, len(ciphertext) - 1))] ^= 1 << data.draw(st.integers(0, 7))
    with pytest.raises(DecryptionError):
        key_ring.decrypt(bytes(ciphertext))


@given(st.integers(0, 36))
def test_any_truncation_fails(length):
    key_ring = KeyRing([OLD_KEY])
    with pytest.raises(DecryptionError):
        key_ring.decrypt(key_ring.encrypt(b"text")[:length])


def test_equal_plaintexts_have_different_ciphertexts():
    key_ring = KeyRing([OLD_KEY])
    assert key_ring.encrypt(b"text") != key_ring.encrypt(b"text")


def test_lookup_hashes_of_different_purposes_differ():
    hasher = LookupHasher(OLD_KEY)
    assert (
        hasher.hash_value("a", "value") == hasher.hash_value("a", "value") != hasher.hash_value("b", "value")
    )
