from io import StringIO

from alembic import command

from dev.database import create_alembic_config


def test_migrations_match_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_drops_every_table(database, database_url):
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    rows = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    command.upgrade(config, "head")

    assert rows.fetchall() == [("alembic_version",)]
