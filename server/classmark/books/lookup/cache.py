"""Lookup results in Redis, shared by every process and every school."""

from collections.abc import Sequence
from datetime import timedelta

from pydantic import TypeAdapter
from redis.asyncio import Redis

from classmark.books.lookup.schemas import LookupResult, LookupResults

HIT_LIFETIME = timedelta(days=30)
# Short, because the service reports its internal errors as misses.
MISS_LIFETIME = timedelta(minutes=5)

entry_adapter: TypeAdapter[LookupResult | None] = TypeAdapter(LookupResult | None)


def build_cache_key(isbn: str) -> str:
    return f"isbn-lookup:result:{isbn}"


async def read_cached_results(redis: Redis, isbns: Sequence[str]) -> LookupResults:
    entries = await redis.mget([build_cache_key(isbn) for isbn in isbns])
    return {
        isbn: entry_adapter.validate_json(entry)
        for isbn, entry in zip(isbns, entries, strict=True)
        if entry is not None
    }


async def cache_results(redis: Redis, results: LookupResults) -> None:
    async with redis.pipeline(transaction=False) as pipeline:
        for isbn, result in results.items():
            lifetime = HIT_LIFETIME if result else MISS_LIFETIME
            pipeline.set(build_cache_key(isbn), entry_adapter.dump_json(result), ex=lifetime)
        await pipeline.execute()
