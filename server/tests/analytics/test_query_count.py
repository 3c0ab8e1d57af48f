import pytest
from sqlalchemy import Engine, event

from tests.analytics.factories import TOMATO_PATH, build_costs


async def count_queries(grower, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        await grower.get_json(path)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("path", ["/analytics", TOMATO_PATH])
async def test_more_plots_crops_and_peers_add_no_query(grower, plot, create_peers, path):
    await grower.create_activity(plot, costs=build_costs(90))
    await create_peers([10], cost_eur=5)
    expected_count = await count_queries(grower, path)

    for crop in ["tomato", "carrot", "leek"]:
        await grower.create_activity(await grower.create_plot(), crop=crop, costs=build_costs(90))
    await create_peers([10] * 5, cost_eur=5)

    assert await count_queries(grower, path) == expected_count > 0
