from datetime import UTC, datetime

import pytest

from cropkin.routers.analytics import get_current_time
from tests.analytics.factories import build_costs


@pytest.fixture(autouse=True)
def fix_current_time(app):
    """The last 12 months are September 2025 to August 2026."""
    app.dependency_overrides[get_current_time] = lambda: datetime(2026, 8, 15, 12, tzinfo=UTC)
    yield
    del app.dependency_overrides[get_current_time]


@pytest.fixture
def create_peers(create_grower):
    """Creates a user with a 100 m² plot and one harvest for each of harvests_kg."""

    async def create_peers_with_harvests(harvests_kg, *, cost_eur=None, crop="tomato", **columns):
        costs = [] if cost_eur is None else build_costs(cost_eur, "Peer label")
        peers = []
        for harvest_kg in harvests_kg:
            peer = await create_grower(display_name="Peer garden", **columns)
            plot = await peer.create_plot(name="Peer plot")
            await peer.create_activity(plot, crop=crop, quantity=harvest_kg, costs=costs)
            peers.append((peer, plot))
        return peers

    return create_peers_with_harvests
