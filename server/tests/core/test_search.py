import pytest
from sqlalchemy import select

from lapel.accounts.models import User
from lapel.search import match_search_query
from tests.support.factories import create_user


async def search_names(db, query):
    names = await db.scalars(select(User.name).where(match_search_query(User.search_vector, query)))
    return names.all()


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Tomás Reyes", "TOMAS"),
        ("Tomas Reyes", "tomás"),
        ("Tomás Reyes", "rey to"),
        ("Bjørn Straße", "bjorn strasse"),
        ("Siobhan O’Brien", "o'brien"),
        ("Siobhan O’Brien", "obrien"),
        ("Siobhan OBrien", "o'brien"),
        ("Ana Smith-Jones", "jones"),
        ("Ana Smith Jones", "smith-jones"),
        ("Дмитрий Орлов", "дми"),
        ("田中 愛子", "田"),
    ],
)
async def test_query_matches_spelling_variant(db, name, query):
    await create_user(db, name=name)

    assert await search_names(db, query) == [name]


@pytest.mark.parametrize("query", ["%", "_", "!x", "x | reyes", "':*", "\\"])
async def test_operator_characters_are_plain_text(db, query):
    await create_user(db, name="Tomás Reyes")

    assert await search_names(db, query) == []
