from unittest.mock import AsyncMock

from cropkin.jobs import gamification
from cropkin.jobs.gamification import notify_challenge_completions
from tests.gamification.challenge_requests import join_challenge, log_activity_now
from tests.notifications.factories import list_inbox_contents


async def test_no_notification_below_the_target(grower, plot, run_job):
    await join_challenge(grower)
    await log_activity_now(grower, plot)

    await run_job(notify_challenge_completions)

    assert await list_inbox_contents(grower) == []


async def test_completion_is_notified_once_over_repeated_runs(grower, plot, run_job):
    challenge = await join_challenge(grower)

    for quantity in [1, challenge["target"], 1]:
        await log_activity_now(grower, plot, quantity=quantity)
        await run_job(notify_challenge_completions)

    assert await list_inbox_contents(grower) == [
        {"kind": "challenge_completed", "challengeId": challenge["id"], "title": challenge["title"]}
    ]


async def test_rejoining_a_completed_challenge_does_not_notify_again(grower, plot):
    await log_activity_now(grower, plot, quantity=500)
    challenge = await join_challenge(grower)
    await grower.send_command("DELETE", f"/challenges/{challenge['id']}/membership")

    await join_challenge(grower)

    assert len(await list_inbox_contents(grower)) == 1


async def test_a_failing_check_does_not_stop_the_next_user(
    grower, other_grower, run_job, monkeypatch
):
    for member in (grower, other_grower):
        await join_challenge(member)
        await member.create_plot()
    notify_completions = AsyncMock(side_effect=ArithmeticError)
    monkeypatch.setattr(gamification, "notify_completions", notify_completions)

    await run_job(notify_challenge_completions)

    assert notify_completions.await_count == 2
