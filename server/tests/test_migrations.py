from io import StringIO
from uuid import uuid4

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


def test_upgrade_keeps_pushes_of_first_schema(database, database_url):
    config = create_alembic_config(database_url)
    account_id = uuid4()
    command.downgrade(config, "0001")
    database.execute("INSERT INTO accounts VALUES (%s, 'owner@example.com', now())", [account_id])
    database.execute("INSERT INTO pushes VALUES (%s, 7, 'abc')", [account_id])

    command.upgrade(config, "head")

    assert database.execute("SELECT last_sequence, nonce FROM pushes").fetchall() == [(7, "abc")]
