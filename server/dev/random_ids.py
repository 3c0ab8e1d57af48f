from random import Random
from uuid import UUID


def generate_id(random: Random) -> UUID:
    """Unlike uuid4, return the same ids for the same seed."""
    return UUID(int=random.getrandbits(128), version=4)
