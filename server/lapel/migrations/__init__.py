# The newest revision in `versions/`. The startup check reads it here, without importing Alembic.
HEAD_REVISION = "0002"
