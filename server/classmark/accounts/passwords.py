import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# A hash takes about 0.1 s and 64 MB, so hashes run off the event loop, a few at a time.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")
_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a hash, so that timing does not reveal which accounts exist."""
    return await asyncio.wrap_future(_executor.submit(_context.verify, password, password_hash))
