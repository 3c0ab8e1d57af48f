"""bcrypt hashing. It is slow by design, so it runs off the event loop."""

import bcrypt
from fastapi.concurrency import run_in_threadpool

from cropkin.core import limits


async def hash_password(password: str) -> str:
    password_hash = await run_in_threadpool(bcrypt.hashpw, password.encode(), bcrypt.gensalt())
    return password_hash.decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if len(password.encode()) > limits.MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        # Takes as long as a real check, so that timing does not reveal which accounts exist.
        await hash_password(password)
        return False
    return await run_in_threadpool(bcrypt.checkpw, password.encode(), password_hash.encode())
