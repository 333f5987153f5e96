from sqlalchemy import text

# Users are never deleted, and the organization is one row.
SELECT_UNINDEXED_FOREIGN_KEYS = text("""
    SELECT conname FROM pg_constraint
    WHERE contype = 'f'
        AND confrelid <> 'users'::regclass
        AND conrelid <> 'organization'::regclass
        AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])
""")


async def test_foreign_key_to_a_deletable_row_has_an_index(db):
    constraint_names = await db.scalars(SELECT_UNINDEXED_FOREIGN_KEYS)

    assert constraint_names.all() == []
