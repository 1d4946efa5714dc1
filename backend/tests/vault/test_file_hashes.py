import asyncio
import hashlib
import random

from hypothesis import given
from hypothesis import strategies as st

from nawe.providers.file_hashes import FileHashes

CONTENT = random.Random(1).randbytes(1000)


@given(prefix_sizes=st.lists(st.integers(0, len(CONTENT)), max_size=5))
def test_the_hash_does_not_depend_on_which_prefixes_were_hashed(tmp_path_factory, prefix_sizes):
    path = tmp_path_factory.mktemp("hashes") / "file"
    path.write_bytes(CONTENT)

    async def hash_file():
        hashes = FileHashes()
        digests = await asyncio.gather(
            *(hashes.hash_prefix(path, size) for size in [*prefix_sizes, len(CONTENT)])
        )
        return digests[-1]

    assert asyncio.run(hash_file()) == hashlib.sha256(CONTENT).digest()
