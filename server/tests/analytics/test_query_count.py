import pytest

from tests.analytics.factories import TOMATO_PATH, build_costs
from tests.queries import count_queries


@pytest.mark.parametrize("path", ["/analytics", TOMATO_PATH])
async def test_more_plots_crops_and_peers_add_no_query(grower, plot, create_peers, path):
    await grower.create_activity(plot, costs=build_costs(90))
    await create_peers([10], cost_eur=5)
    expected_count = await count_queries(grower, path)

    for crop in ["tomato", "carrot", "leek"]:
        await grower.create_activity(await grower.create_plot(), crop=crop, costs=build_costs(90))
    await create_peers([10] * 5, cost_eur=5)

    assert await count_queries(grower, path) == expected_count > 0
