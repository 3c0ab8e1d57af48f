from cropkin.routers import (
    activities,
    analytics,
    auth,
    catalog,
    health,
    me,
    media,
    notifications,
    plots,
    sync,
    tasks,
    weather,
)

ROUTERS = [
    health.router,
    auth.router,
    me.router,
    catalog.router,
    plots.router,
    activities.router,
    tasks.router,
    weather.router,
    notifications.router,
    media.router,
    sync.router,
    analytics.router,
]
