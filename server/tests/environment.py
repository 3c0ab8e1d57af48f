def build_required_environment(settings):
    """Return the variables without which a production entry does not start."""
    return {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "CELERY_BROKER_URL": settings.celery_broker_url,
        "CONTACT_EMAIL": "contact@example.com",
        "MAIL_FROM": "cropkin@example.com",
        "SMTP_HOST": "127.0.0.1",
    }
