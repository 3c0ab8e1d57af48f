from cropkin.routers import activities, analytics, auth, catalog, health, me, media, plots, sync

ROUTERS = [
    health.router,
    auth.router,
    me.router,
    catalog.router,
    plots.router,
    activities.router,
    media.router,
    sync.router,
    analytics.router,
]
