"""Argon2id hashing of passwords and invitation codes, off the event loop."""

import asyncio
import unicodedata
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, cast

from argon2 import PasswordHasher, extract_parameters
from passlib.context import CryptContext
from passlib.hash import argon2

MAX_CONCURRENT_HASHES = 2

crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Not asyncio's larger default executor: with glibc, each thread that has run Argon2 keeps its
# memory_cost allocated.
hashing_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES)

ResultT = TypeVar("ResultT")


async def run_in_hashing_thread(function: Callable[[], ResultT]) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(hashing_executor, function)


def normalize_secret(secret: str) -> str:
    """Keyboards differ in whether they type an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", secret)


async def hash_secret(secret: str) -> str:
    return await run_in_hashing_thread(lambda: crypt_context.hash(normalize_secret(secret)))


async def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """For secret_hash=None, passlib spends the time of one verification and returns False."""
    return await run_in_hashing_thread(
        lambda: crypt_context.verify(normalize_secret(secret), secret_hash)
    )


async def hash_with_shared_salt(secret: str, secret_hashes: list[str]) -> str:
    """Hash with the salt and cost of secret_hashes, or with a new salt when it is empty.

    One hash then tests a secret against the whole list, in a time that does not reveal its length.
    """
    if not secret_hashes:
        return await hash_secret(secret)
    hasher = PasswordHasher.from_parameters(extract_parameters(secret_hashes[0]))
    salt = cast(bytes, argon2.from_string(secret_hashes[0]).salt)
    return await run_in_hashing_thread(lambda: hasher.hash(normalize_secret(secret), salt=salt))
