"""Background jobs. PostgreSQL holds their state; Celery only wakes the workers."""
