from psycopg import sql


def list_tables_containing(database, text):
    """Searches every column of every table, so that a table added later is covered too."""
    tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    query = sql.SQL("SELECT 1 FROM {} AS scanned WHERE scanned::text ILIKE %s LIMIT 1")
    return sorted(
        table
        for (table,) in tables.fetchall()
        if database.execute(query.format(sql.Identifier(table)), (f"%{text}%",)).fetchone()
    )
