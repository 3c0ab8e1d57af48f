"""A revision is the sequence number of a write plus the user's offset at that time.

A cursor is a sequence number plus the current offset, so one from before a restore is recognized.
"""

import json

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.core.errors import ConflictError
from cropkin.sync.queries import select_changes
from cropkin.sync.restore import MAX_SEQUENCE

REVISIONS_PER_PAGE = 2_500


async def fetch_changes_json(session: AsyncSession, *, user: User, cursor: int) -> str:
    """Return one page of the rows and tombstones after cursor, as the JSON of a SyncResponse.

    user.last_revision is read before the rows, so a write that commits in between is above the
    returned cursor and arrives with the next call.
    """
    offsets = user.revision_offsets
    current_offset = offsets[0]
    start_cursor = cursor or current_offset
    if not current_offset <= start_cursor <= user.last_revision:
        raise ConflictError(
            "cursor_ahead", f"cursor {cursor} is outside {current_offset} to {user.last_revision}"
        )
    next_cursor = min(user.last_revision, start_cursor + REVISIONS_PER_PAGE)

    result = await session.execute(
        select_changes(len(offsets)),
        {
            "owner_id": user.id,
            "start_sequence": start_cursor - current_offset,
            "end_sequence": next_cursor - current_offset,
            "max_sequence": MAX_SEQUENCE,
            **{f"offset_{index}": offset for index, offset in enumerate(offsets)},
        },
    )
    json_by_field = {
        **result.mappings().one(),
        "cursor": next_cursor,
        "hasMore": json.dumps(next_cursor < user.last_revision),
    }
    if user.backup_revision is not None:
        json_by_field["backupRevision"] = user.backup_revision
    return "{" + ",".join(f'"{name}":{value}' for name, value in json_by_field.items()) + "}"
