from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


async def count_queries(grower, path):
    with record_statements() as statements:
        (await grower.get(path)).raise_for_status()
    return len(statements)
