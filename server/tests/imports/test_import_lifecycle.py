from cropkin.accounts.sessions import issue_token
from cropkin.core.errors import ConflictError
from cropkin.imports import batch, service
from cropkin.routers import imports as imports_router
from tests.imports.factories import (
    HARVESTS,
    TUNNEL_HARVEST,
    import_file,
    preview_file,
    select_values,
    send_file,
)
from tests.responses import get_error


async def test_a_dry_run_stores_nothing(grower):
    await preview_file(grower, None, TUNNEL_HARVEST)

    assert (await grower.get_json("/sync"))["cursor"] == 0
    assert await grower.list_items("/imports") == []


async def test_a_failure_after_the_insert_stores_nothing(grower, monkeypatch):
    async def raise_conflict(*_args, **_kwargs):
        raise ConflictError("test_failure", "award_badges failed")

    monkeypatch.setattr(service, "award_badges", raise_conflict)

    response = await send_file(grower, None, TUNNEL_HARVEST)

    assert get_error(response) == (409, "test_failure")
    assert await grower.list_items("/plots") == []


async def test_identical_rows_are_kept(grower, plot):
    await import_file(grower, plot, HARVESTS)

    assert (await grower.get_json("/analytics", season=2026))["totals"]["harvestKg"] == 7


async def test_each_row_syncs_with_its_own_revision(grower, plot):
    await import_file(grower, plot, HARVESTS)

    page = await grower.get_json("/sync", cursor=plot["revision"])

    assert sorted(activity["revision"] for activity in page["activities"]) == [2, 3, 4]


async def test_an_import_awards_badges(grower, plot):
    result = await import_file(grower, plot, HARVESTS)

    assert ("first_harvest",) in select_values(result["earnedBadges"], "code")


async def test_the_default_plot_must_belong_to_the_caller(other_grower, plot):
    assert get_error(await send_file(other_grower, plot, HARVESTS)) == (404, "plot_not_found")


async def test_a_chosen_plot_must_belong_to_the_caller(other_grower, plot):
    choices = [{"name": "Tunnel", "plotId": plot["id"]}]

    response = await send_file(other_grower, None, TUNNEL_HARVEST, plots=choices)

    assert get_error(response) == (404, "plot_not_found")


async def test_lists_only_the_callers_imports(grower, other_grower, plot):
    await import_file(other_grower, None, TUNNEL_HARVEST)
    await import_file(grower, plot, HARVESTS)

    imports = await grower.list_items("/imports")

    assert select_values(imports, "fileName", "importedCount", "harvestKg", "lastDate") == [
        ("harvests.csv", 3, 7, "2026-06-26")
    ]


async def test_decodes_a_percent_encoded_file_name(grower):
    files = {"file": ("R%C3%A9coltes%202026.csv", TUNNEL_HARVEST.encode())}

    await grower.post("/imports", data={"type": "harvest"}, files=files)

    assert select_values(await grower.list_items("/imports"), "fileName") == [
        ("Récoltes 2026.csv",)
    ]


async def test_a_refused_file_counts_toward_the_rate_limit(grower, plot, monkeypatch):
    monkeypatch.setattr(imports_router, "IMPORT_REQUESTS_PER_HOUR", 1)
    await send_file(grower, plot, b"")

    assert get_error(await send_file(grower, plot, HARVESTS)) == (429, "rate_limited")


async def test_a_new_session_does_not_reset_the_rate_limit(
    grower, plot, session_factory, monkeypatch
):
    monkeypatch.setattr(imports_router, "IMPORT_REQUESTS_PER_HOUR", 1)
    await preview_file(grower, plot, HARVESTS)

    async with session_factory.begin() as session:
        grower.headers["Authorization"] = f"Bearer {issue_token(session, user_id=grower.user.id)}"

    assert get_error(await send_file(grower, plot, HARVESTS)) == (429, "rate_limited")


async def test_revisions_continue_across_insert_statements(grower, plot, monkeypatch):
    monkeypatch.setattr(batch, "ROWS_PER_STATEMENT", 2)

    await import_file(grower, plot, HARVESTS)

    activities = await grower.list_items("/activities")
    assert sorted(select_values(activities, "revision", "crop")) == [
        (2, "leek"),
        (3, "leek"),
        (4, "tomato"),
    ]
