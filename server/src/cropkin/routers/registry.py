from cropkin.routers import (
    activities,
    analytics,
    auth,
    catalog,
    health,
    me,
    media,
    plots,
    sync,
    tasks,
)

ROUTERS = [
    health.router,
    auth.router,
    me.router,
    catalog.router,
    plots.router,
    activities.router,
    tasks.router,
    media.router,
    sync.router,
    analytics.router,
]
