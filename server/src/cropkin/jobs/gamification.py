from cropkin.jobs.context import JobContext


async def recompute_leaderboards(context: JobContext) -> None:
    pass


async def create_challenges(context: JobContext) -> None:
    pass


async def notify_challenge_completions(context: JobContext) -> None:
    pass
