"""The work of queries, measured in visited rows, which unlike durations do not vary with load."""

from contextlib import contextmanager

from sqlalchemy import event


def _count_visited_rows(plan):
    removed_count = sum(value for key, value in plan.items() if key.startswith("Rows Removed"))
    own_count = (plan["Actual Rows"] + removed_count) * plan["Actual Loops"]
    return own_count + sum(map(_count_visited_rows, plan.get("Plans", [])))


@contextmanager
def record_visited_rows(engine):
    """Yield a list that receives, for each query, the rows that all of its plan nodes visited."""
    row_counts = []

    def explain_query(connection, cursor, statement, parameters, context, executemany):
        if statement.startswith(("SELECT", "WITH")):
            cursor.execute(f"EXPLAIN (ANALYZE, TIMING OFF, FORMAT JSON) {statement}", parameters)
            [[result]] = cursor.fetchone()
            row_counts.append(_count_visited_rows(result["Plan"]))

    event.listen(engine, "before_cursor_execute", explain_query)
    try:
        yield row_counts
    finally:
        event.remove(engine, "before_cursor_execute", explain_query)
