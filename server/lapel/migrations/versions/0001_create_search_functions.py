"""Create the search functions."""

from alembic import op

revision = "0001"
down_revision = None

# Generated columns and indexes require IMMUTABLE. A RETURN body binds its names at creation, so
# the functions also work under the empty search_path of pg_restore.
FUNCTIONS = [
    """
    CREATE FUNCTION join_words(words text[]) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_to_string(words, ' ')
    """,
    """
    CREATE FUNCTION normalize_search_text(source text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(unaccent('unaccent'::regdictionary, source))
    """,
    """
    CREATE FUNCTION split_search_words(source text, punctuation_replacement text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN tsvector_to_array(to_tsvector('simple', regexp_replace(
        normalize_search_text(source), '[^[:alnum:][:space:]]', punctuation_replacement, 'g'
    )))
    """,
    # "O'Brien" is indexed and queried both as "o brien" and as "obrien". This yields the words of
    # both `split_search_words` calls in one pass, and uses only built-in functions.
    """
    CREATE FUNCTION build_word_vector(source text) RETURNS tsvector
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    BEGIN
        source := regexp_replace(source, '[^[:alnum:][:space:]]', '.', 'g');
        IF strpos(source, '.') > 0 THEN
            source := replace(source, '.', ' ') || ' ' || replace(source, '.', '');
        END IF;
        RETURN strip(to_tsvector('simple', source));
    END $$
    """,
    # A second use of `sources` would prevent inlining, and each row would plan the inner calls.
    """
    CREATE FUNCTION to_search_vector(VARIADIC sources text[]) RETURNS tsvector
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN build_word_vector(normalize_search_text(join_words(sources)))
    """,
    """
    CREATE FUNCTION to_prefix_query(words text[]) RETURNS tsquery
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (nullif(array_to_string(words, ':* & '), '') || ':*')::tsquery
    """,
    # A custom plan evaluates this once, and a generic plan once per row. The high COST, which
    # inlining a SQL function would discard, stops a prepared statement from choosing the latter.
    """
    CREATE FUNCTION to_search_query(query text) RETURNS tsquery
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 100000 AS $$
    DECLARE
        split_words text[] := split_search_words(query, ' ');
        joined_words text[] := split_search_words(query, '');
    BEGIN
        IF split_words = joined_words THEN
            RETURN to_prefix_query(split_words);
        END IF;
        RETURN to_prefix_query(split_words) || to_prefix_query(joined_words);
    END $$
    """,
    # `expand_prefixes(vector) @@ to_exact_query(query)` equals `vector @@ query`. A GIN index
    # intersects exact entries by skipping, but reads every row id of a prefix entry.
    """
    CREATE FUNCTION expand_prefixes(vector tsvector) RETURNS tsvector
    LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
    RETURN array_to_tsvector(ARRAY(
        SELECT left(word, prefix_length)
        FROM unnest(tsvector_to_array(vector)) AS word,
            generate_series(1, length(word)) AS prefix_length
    ))
    """,
    """
    CREATE FUNCTION to_exact_query(prefix_query tsquery) RETURNS tsquery
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN replace(prefix_query::text, ':*', '')::tsquery
    """,
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    for function in FUNCTIONS:
        op.get_bind().exec_driver_sql(function)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION to_exact_query, expand_prefixes, to_search_query, to_prefix_query,"
        " to_search_vector, build_word_vector, split_search_words, normalize_search_text,"
        " join_words"
    )
