"""Password hashing. Callers commit first, so that no connection is held meanwhile."""

import asyncio
from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256

import bcrypt

BCRYPT_ROUNDS = 12

hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="bcrypt")


def digest_password(password: str) -> bytes:
    # bcrypt rejects input of more than 72 bytes.
    return b64encode(sha256(password.encode()).digest())


async def hash_password(password: str) -> str:
    password_hash = await asyncio.get_running_loop().run_in_executor(
        hashing_executor, bcrypt.hashpw, digest_password(password), bcrypt.gensalt(BCRYPT_ROUNDS)
    )
    return password_hash.decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # An equal duration keeps the response time from revealing which accounts exist.
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, bcrypt.checkpw, digest_password(password), password_hash.encode()
    )
