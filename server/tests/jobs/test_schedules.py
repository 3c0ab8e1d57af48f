from cropkin.jobs.gamification import recompute_leaderboards
from cropkin.jobs.registry import SCHEDULES_BY_JOB


def test_leaderboards_are_recomputed_every_night():
    schedule = SCHEDULES_BY_JOB[recompute_leaderboards]

    assert schedule.hour <= set(range(6))
    assert (len(schedule.day_of_week), len(schedule.day_of_month)) == (7, 31)
